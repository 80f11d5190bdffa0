import { View } from 'react-native';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Text } from '../Text/Text';
import { useStyles } from './style';

interface ForecastMessageProps {
    icon: IconName;
    title: string;
    message: string;
}

/** Explains why a card has no forecast. */
export function ForecastMessage({ icon, title, message }: ForecastMessageProps) {
    const styles = useStyles();

    return (
        <View style={styles.row}>
            <IconTile icon={icon} tone="neutral" size={44} />
            <View style={styles.text}>
                <Text variant="label">{title}</Text>
                <Text variant="secondary" color="textSecondary">
                    {message}
                </Text>
            </View>
        </View>
    );
}
