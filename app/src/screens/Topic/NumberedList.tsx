import { View } from 'react-native';
import { Text } from '../../components/Text/Text';
import { useStyles } from './style';

export function NumberedList({ items }: { items: string[] }) {
    const styles = useStyles();

    return (
        <View role="list" style={styles.steps}>
            {items.map((item, index) => (
                <View key={item} role="listitem" accessible style={styles.step}>
                    <View style={styles.stepNumber}>
                        <Text variant="secondary" weight="bold" color="success">
                            {index + 1}
                        </Text>
                    </View>
                    <Text variant="article" style={styles.stepText}>
                        {item}
                    </Text>
                </View>
            ))}
        </View>
    );
}
