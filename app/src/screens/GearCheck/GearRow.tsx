import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../components/Checkbox/Checkbox';
import { Text } from '../../components/Text/Text';
import { TouchableRow } from '../../components/Touchable/TouchableRow';
import { useServices } from '../../providers/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsItemChecked } from '../../store/trips/trips.selectors';
import { gearItemToggled } from '../../store/trips/trips.slice';
import { styles } from './style';

interface GearRowProps {
    tripId: string;
    item: { id: string; name: string };
    summary: string;
    /** Why this trip needs the item; replaces the summary. */
    neededReason?: string;
    image: ReactNode;
    action: ReactNode;
}

export function GearRow({ tripId, item, summary, neededReason, image, action }: GearRowProps) {
    const dispatch = useAppDispatch();
    const { device } = useServices();
    const isChecked = useAppSelector((state) => selectIsItemChecked(state, tripId, item.id));
    const isMissing = neededReason !== undefined && !isChecked;
    const description = neededReason ? `Needed · ${neededReason}` : summary;

    function handleToggle() {
        device.playHaptic();
        dispatch(gearItemToggled({ tripId, itemId: item.id }));
    }

    return (
        <View style={styles.row}>
            <TouchableRow
                role="checkbox"
                aria-label={`${item.name}, ${description}`}
                aria-checked={isChecked}
                onPress={handleToggle}
                style={styles.toggle}
            >
                <Checkbox isChecked={isChecked} />
                {image}
                <View style={styles.rowText}>
                    <Text variant="label">{item.name}</Text>
                    <Text
                        variant="secondary"
                        weight={isMissing ? 'bold' : 'regular'}
                        color={isMissing ? 'warning' : 'textSecondary'}
                    >
                        {description}
                    </Text>
                </View>
            </TouchableRow>
            {action}
        </View>
    );
}
