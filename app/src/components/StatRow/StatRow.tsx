import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface Stat {
    label: string;
    value: ReactNode;
}

export function StatRow({ stats }: { stats: Stat[] }) {
    const styles = useStyles();

    return (
        <View style={styles.row}>
            {stats.map(({ label, value }, index) => (
                <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
                    <View style={styles.value}>
                        {typeof value === 'string' ? <Text variant="section">{value}</Text> : value}
                    </View>
                    <Text variant="caption" weight="regular" color="textSecondary">
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}
