import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { Button } from '../Button/Button';
import { Text } from '../Text/Text';
import { styles } from './style';

/** Opens `url` in the browser, or shows the address if the device cannot. */
export function LinkButton({ label, url }: { label: string; url: string }) {
    const { device } = useServices();
    const [hasFailed, setHasFailed] = useState(false);

    return (
        <View style={styles.container}>
            <Button
                role="link"
                variant="text"
                label={label}
                trailingIcon="open-in-new"
                onPress={() => device.openUrl(url).catch(() => setHasFailed(true))}
            />
            {hasFailed && (
                <Text role="alert" selectable variant="secondary" color="danger">
                    {`The link did not open. Visit ${url}`}
                </Text>
            )}
        </View>
    );
}
