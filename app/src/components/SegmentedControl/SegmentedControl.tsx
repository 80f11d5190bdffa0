import { View } from 'react-native';
import { Text } from '../Text/Text';
import { TouchableRow } from '../Touchable/TouchableRow';
import { useStyles } from './style';

interface SegmentedControlProps<Value> {
    /** The accessible name of the group; it also prefixes each option's name. */
    label: string;
    options: { label: string; value: Value }[];
    /** Undefined while nothing is selected. */
    value: Value | undefined;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>) {
    const styles = useStyles();

    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <TouchableRow
                        key={option.label}
                        role="radio"
                        aria-label={`${label} ${option.label}`}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.option, isSelected && styles.selected]}
                    >
                        <Text
                            weight={isSelected ? 'bold' : 'medium'}
                            color={isSelected ? 'onSelection' : 'textSecondary'}
                        >
                            {option.label}
                        </Text>
                    </TouchableRow>
                );
            })}
        </View>
    );
}
