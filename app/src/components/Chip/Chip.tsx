import { Text } from '../Text/Text';
import type { TouchableProps } from '../Touchable/Touchable';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface ChipProps extends Omit<TouchableProps, 'children'> {
    label: string;
    isSelected?: boolean;
}

export function Chip({ label, isSelected = false, style, ...props }: ChipProps) {
    const styles = useStyles();

    return (
        <Touchable {...props} style={[styles.chip, isSelected && styles.selected, style]}>
            <Text weight="medium" color={isSelected ? 'onAction' : 'text'}>
                {label}
            </Text>
        </Touchable>
    );
}
