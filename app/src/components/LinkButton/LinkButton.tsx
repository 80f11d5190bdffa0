import { View } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Button } from '../Button/Button';
import { LinkError } from './LinkError';
import { styles } from './style';

/** Opens `url` in the browser, or shows the address if the device cannot. */
export function LinkButton({ label, url }: { label: string; url: string }) {
    const { openUrl, failedUrl } = useOpenUrl();

    return (
        <View style={styles.container}>
            <Button
                role="link"
                variant="text"
                label={label}
                trailingIcon="open-in-new"
                onPress={() => openUrl(url)}
            />
            {failedUrl !== null && <LinkError url={failedUrl} />}
        </View>
    );
}
