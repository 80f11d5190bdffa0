import { ScrollView } from 'react-native';
import { Chip } from './Chip';
import { useStyles } from './style';

interface FilterChipsProps<Value> {
    /** The accessible name of the group. */
    label: string;
    options: { label: string; value: Value }[];
    value: Value;
    onChange: (value: Value) => void;
}

/** A single-choice row that scrolls out to the screen edges; render it inside the gutter. */
export function FilterChips<Value>({ label, options, value, onChange }: FilterChipsProps<Value>) {
    const styles = useStyles();

    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={label}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={styles.row}
        >
            {options.map((option) => (
                <Chip
                    key={option.label}
                    role="radio"
                    aria-checked={option.value === value}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={styles.growing}
                />
            ))}
        </ScrollView>
    );
}
