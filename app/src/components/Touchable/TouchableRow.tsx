import { Pressable } from 'react-native';
import { useColors } from '../../theme';
import type { TouchableProps } from './Touchable';

/** A list row that is highlighted while pressed; cheaper to mount than `Touchable`. */
export function TouchableRow({ style, ...props }: TouchableProps) {
    const colors = useColors();

    return (
        <Pressable
            role="button"
            {...props}
            style={({ pressed }) => [style, pressed && { backgroundColor: colors.divider }]}
        />
    );
}
