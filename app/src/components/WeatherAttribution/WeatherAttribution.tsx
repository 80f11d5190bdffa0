import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

const LINKS = [
    { label: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
    { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
];

/** The data licence requires these links beside every weather display. */
export function WeatherAttribution() {
    const { device } = useServices();
    const [failedUrl, setFailedUrl] = useState<string | null>(null);

    return (
        <View style={styles.row}>
            {LINKS.map(({ label, url }) => (
                <Touchable
                    key={url}
                    role="link"
                    onPress={() => device.openUrl(url).catch(() => setFailedUrl(url))}
                    style={styles.link}
                >
                    <Text variant="caption" color="textSecondary" style={styles.label}>
                        {label}
                    </Text>
                </Touchable>
            ))}
            {failedUrl !== null && (
                <Text
                    role="alert"
                    selectable
                    variant="secondary"
                    color="danger"
                    style={styles.error}
                >
                    {`The link did not open. Visit ${failedUrl}`}
                </Text>
            )}
        </View>
    );
}
