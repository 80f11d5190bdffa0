import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon } from '../Icon/Icon';
import { useStyles } from './style';

interface CheckboxProps {
    isChecked: boolean;
    /** For a single-choice option. */
    isRound?: boolean;
}

/** Decorative: the enclosing row has the role and the state. */
export function Checkbox({ isChecked, isRound = false }: CheckboxProps) {
    const styles = useStyles();
    const markStyle = useAnimatedStyle(() => ({
        transform: [
            { scale: withSpring(isChecked ? 1 : 0.4, { duration: 180, dampingRatio: 0.6 }) },
        ],
    }));

    return (
        <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
            <Animated.View style={markStyle}>
                {isChecked && <Icon name="check-bold" size={16} color="onAction" />}
            </Animated.View>
        </View>
    );
}
