import { useEffect } from 'react';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { Card } from '../../../components/Card/Card';
import { useStyles } from './style';

const DOT_DELAYS_MS = [0, 160, 320];
const FADE_TIMING = { duration: 480 };

function Dot({ delayMs }: { delayMs: number }) {
    const styles = useStyles();
    const opacity = useSharedValue(1);
    const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, FADE_TIMING), -1, true)));
    }, [delayMs, opacity]);

    return <Animated.View style={[styles.dot, fadeStyle]} />;
}

export function TypingIndicator() {
    const styles = useStyles();

    return (
        <Card
            accessible
            role="progressbar"
            aria-label="The assistant is typing"
            style={[styles.reply, styles.typing]}
        >
            {DOT_DELAYS_MS.map((delayMs) => (
                <Dot key={delayMs} delayMs={delayMs} />
            ))}
        </Card>
    );
}
