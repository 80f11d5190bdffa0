import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/network/network.slice';
import { Button } from '../Button/Button';
import { ForecastMessage } from './ForecastMessage';
import { useStyles } from './style';

export function ForecastUnavailable({ onRetry }: { onRetry: () => void }) {
    const styles = useStyles();
    const isOffline = useAppSelector(selectIsOffline);

    return (
        <View style={styles.stack}>
            <ForecastMessage
                icon={isOffline ? 'wifi-off' : 'cloud-off-outline'}
                title="Weather unavailable"
                message={
                    isOffline
                        ? "You're offline. The forecast loads when you have a connection."
                        : 'The forecast did not load. Try again in a moment.'
                }
            />
            <Button label="Retry" icon="refresh" variant="tonal" isCompact onPress={onRetry} />
        </View>
    );
}
