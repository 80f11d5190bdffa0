import { View } from 'react-native';
import type { IconName } from '../Icon/Icon';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { styles } from './style';

/** One line of secondary text after a small icon. */
export function IconLabel({ icon, label }: { icon: IconName; label: string }) {
    return (
        <View style={styles.row}>
            <Icon name={icon} size={16} color="textSecondary" />
            <Text variant="secondary" color="textSecondary" style={styles.label}>
                {label}
            </Text>
        </View>
    );
}
