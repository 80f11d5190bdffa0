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
        <View style={styles.clip}>
            <View style={styles.row}>
                {stats.map(({ label, value }) => (
                    <View key={label} accessible style={styles.stat}>
                        <View style={styles.value}>
                            {typeof value === 'string' ? (
                                <Text variant="section">{value}</Text>
                            ) : (
                                value
                            )}
                        </View>
                        <Text variant="caption" weight="regular" color="textSecondary">
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
