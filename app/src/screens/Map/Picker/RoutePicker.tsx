import type { Route } from '@puncak/core';
import { getMountain } from '@puncak/core';
import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { ContentImage } from '../../../components/ContentImage/ContentImage';
import { Icon } from '../../../components/Icon/Icon';
import { Touchable } from '../../../components/Touchable/Touchable';
import { OverlayText } from '../OverlayText';
import { RouteMenu } from './RouteMenu';
import { useStyles } from './style';

interface RoutePickerProps {
    route: Route;
    /** The menu's distance from the top of the window. */
    menuTop: number;
    onSelect: (routeId: string) => void;
}

export const RoutePicker = memo(function RoutePicker({
    route,
    menuTop,
    onSelect,
}: RoutePickerProps) {
    const styles = useStyles();
    const [isOpen, setIsOpen] = useState(false);
    // The menu's rows are mounted after the tap has been painted.
    const canMountMenu = useDeferredValue(isOpen);
    const mountain = getMountain(route.mountainId);

    function handleSelect(routeId: string) {
        setIsOpen(false);
        onSelect(routeId);
    }

    return (
        <>
            <Touchable
                aria-label={`Choose a route. Showing ${mountain.name}, ${route.name}`}
                aria-expanded={isOpen}
                onPress={() => setIsOpen(true)}
                style={styles.button}
            >
                <ContentImage imageUrl={mountain.imageUrl} style={styles.buttonImage} />
                <View style={styles.buttonText}>
                    <OverlayText variant="label" color="onPrimary" numberOfLines={1}>
                        {mountain.name}
                    </OverlayText>
                    <OverlayText variant="caption" color="mint" numberOfLines={1}>
                        {route.name}
                    </OverlayText>
                </View>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="onPrimary" />
            </Touchable>
            {isOpen && canMountMenu && (
                <RouteMenu
                    selectedRoute={route}
                    top={menuTop}
                    onSelect={handleSelect}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
});
