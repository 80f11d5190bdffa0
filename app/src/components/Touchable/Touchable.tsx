import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 100 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
    style?: StyleProp<ViewStyle>;
}

/** A button or card that shrinks and dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
    const pressProgress = useSharedValue(0);
    const scaleReduction = useReducedMotion() ? 0 : 0.03;
    const pressStyle = useAnimatedStyle(() => ({
        opacity: 1 - 0.15 * pressProgress.get(),
        transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
    }));

    return (
        <AnimatedPressable
            role="button"
            {...props}
            onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
            onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
            style={[style, pressStyle]}
        />
    );
}
