import { View } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Text } from '../Text/Text';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import { styles } from './style';

/** Opens the dialer, or tells the hiker the number to dial if the device cannot. */
export function CallButton({ phoneNumber, ...props }: ButtonProps & { phoneNumber: string }) {
    const { openUrl, failedUrl } = useOpenUrl();

    return (
        <View style={styles.withMessage}>
            <Button
                variant="call"
                icon="phone"
                {...props}
                onPress={() => openUrl(`tel:${phoneNumber}`)}
            />
            {failedUrl !== null && (
                <Text role="alert" variant="secondary" color="danger">
                    {`The call did not start. Dial ${phoneNumber} from any phone.`}
                </Text>
            )}
        </View>
    );
}
