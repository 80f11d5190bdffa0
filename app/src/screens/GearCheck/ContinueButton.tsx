import { formatCount, MIN_ESSENTIAL_COUNT } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button/Button';
import { Text } from '../../components/Text/Text';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectEssentialCount } from '../../store/trips/trips.selectors';
import { styles } from './style';

export function ContinueButton({ tripId }: { tripId: string }) {
    const navigation = useNavigation<StackScreenProps<'GearCheck'>['navigation']>();
    const missingCount = useAppSelector((state) =>
        Math.max(0, MIN_ESSENTIAL_COUNT - selectEssentialCount(state, tripId)),
    );

    return (
        <>
            <Text
                variant="secondary"
                color="textSecondary"
                maxFontSizeMultiplier={1.3}
                style={styles.hint}
            >
                {missingCount > 0
                    ? `Tick ${formatCount(missingCount, 'more essential')} to continue`
                    : 'Minimum reached. Pack the rest if you can.'}
            </Text>
            <Button
                label="Continue"
                disabled={missingCount > 0}
                onPress={() => navigation.popTo('TripDetail', { tripId })}
            />
        </>
    );
}
