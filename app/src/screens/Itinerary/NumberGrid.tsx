import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { TouchableRow } from '../../components/Touchable/TouchableRow';
import { useGridStyles } from './style';

interface NumberGridProps {
    label: string;
    options: number[];
    columnCount: number;
    value: number;
    onChange: (value: number) => void;
}

/** A single choice among two-digit numbers, in columns of equal width. */
export function NumberGrid({ label, options, columnCount, value, onChange }: NumberGridProps) {
    const styles = useGridStyles();
    // Rounded down, because a row that sums to just over 100% would wrap its last cell.
    const flexBasis = `${Math.floor(100 / columnCount)}%` as const;

    return (
        <>
            <SectionHeader title={label} variant="overline" />
            <View role="radiogroup" aria-label={label} style={styles.grid}>
                {options.map((option) => {
                    const text = String(option).padStart(2, '0');
                    const isSelected = option === value;
                    return (
                        <TouchableRow
                            key={option}
                            role="radio"
                            aria-label={`${label} ${text}`}
                            aria-checked={isSelected}
                            onPress={() => onChange(option)}
                            style={[styles.cell, { flexBasis }, isSelected && styles.selected]}
                        >
                            <Text
                                weight={isSelected ? 'bold' : 'medium'}
                                color={isSelected ? 'onSelection' : 'text'}
                            >
                                {text}
                            </Text>
                        </TouchableRow>
                    );
                })}
            </View>
        </>
    );
}
