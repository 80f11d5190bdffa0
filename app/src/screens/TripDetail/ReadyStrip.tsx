import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { Badge } from '../../components/Badge/Badge';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { useStyles } from './style';

const CONNECTOR_DURATION_MS = 240;

export function ReadyStrip({ isFit }: { isFit: boolean }) {
    const styles = useStyles();
    const connectorScale = useSharedValue(0);
    const pillScale = useSharedValue(0.6);
    const connectorStyle = useAnimatedStyle(() => ({
        transform: [{ scaleX: connectorScale.get() }],
    }));
    const pillStyle = useAnimatedStyle(() => ({ transform: [{ scale: pillScale.get() }] }));

    useEffect(() => {
        connectorScale.set(withTiming(1, { duration: CONNECTOR_DURATION_MS }));
        pillScale.set(
            withDelay(CONNECTOR_DURATION_MS, withSpring(1, { duration: 300, dampingRatio: 0.5 })),
        );
    }, [connectorScale, pillScale]);

    return (
        <View accessible testID="ready-strip" style={styles.strip}>
            <View style={styles.stripStep}>
                <Icon name="check-circle" size={18} color="mint" />
                <Text variant="secondary" weight="medium" color="onPrimary">
                    Gear
                </Text>
            </View>
            <Animated.View style={[styles.stripConnector, connectorStyle]} />
            <View style={styles.stripStep}>
                <Icon
                    name={isFit ? 'check-circle' : 'alert'}
                    size={18}
                    color={isFit ? 'mint' : 'amber'}
                />
                <Text variant="secondary" weight="medium" color="onPrimary">
                    {isFit ? 'Health: Fit' : 'Health: Caution'}
                </Text>
            </View>
            <Animated.View style={[styles.stripConnector, connectorStyle]} />
            <Animated.View style={pillStyle}>
                <Badge label="Ready" tone="mint" icon="flag" />
            </Animated.View>
        </View>
    );
}
