import { Text } from '../../components/Text/Text';
import { styles } from './style';

export function PrivacyNote() {
    return (
        <Text variant="caption" color="textSecondary" style={styles.centered}>
            Messages go to our server. Your Health Check does not.
        </Text>
    );
}
