import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles } from './style';

const Segment = memo(function Segment({ isFilled }: { isFilled: boolean }) {
    const styles = useStyles();
    const fillStyle = useAnimatedStyle(() => ({
        transform: [{ scaleX: withTiming(isFilled ? 1 : 0, { duration: 240 }) }],
    }));

    return (
        <View style={styles.segment}>
            <Animated.View style={[styles.fill, fillStyle]} />
        </View>
    );
});

interface ProgressSegmentsProps {
    filledCount: number;
    segmentCount: number;
}

/** Decorative: always show the count as text beside it. */
export function ProgressSegments({ filledCount, segmentCount }: ProgressSegmentsProps) {
    return (
        <View style={useStyles().row}>
            {Array.from({ length: segmentCount }, (_, index) => (
                <Segment key={index} isFilled={index < filledCount} />
            ))}
        </View>
    );
}
