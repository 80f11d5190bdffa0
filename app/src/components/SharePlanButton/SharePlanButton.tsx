import type { Itinerary, Route } from '@puncak/core';
import { buildShareText, getMountain } from '@puncak/core';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import type { ButtonProps } from '../Button/Button';
import { Button } from '../Button/Button';
import { Sheet } from '../Modal/Sheet';
import { Text } from '../Text/Text';

interface SharePlanButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
    itinerary: Itinerary;
    route: Route;
}

/** Opens the system share sheet, or shows the text to copy if the device cannot. */
export function SharePlanButton({ itinerary, route, ...buttonProps }: SharePlanButtonProps) {
    const { device } = useServices();
    const [hasFailed, setHasFailed] = useState(false);
    const text = buildShareText(itinerary, { mountain: getMountain(route.mountainId), route });

    return (
        <>
            <Button
                {...buttonProps}
                label="Share plan"
                icon="share-variant-outline"
                onPress={() => device.shareText(text).catch(() => setHasFailed(true))}
            />
            <Sheet
                title="Sharing did not open"
                subtitle="Press and hold the plan to copy it."
                isVisible={hasFailed}
                onClose={() => setHasFailed(false)}
            >
                <Text selectable>{text}</Text>
            </Sheet>
        </>
    );
}
