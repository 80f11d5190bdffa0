import { View } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { LinkError } from '../LinkButton/LinkError';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

export const WEATHER_PROVIDER_URL = 'https://open-meteo.com/';
export const WEATHER_LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

const LINKS = [
    { label: 'Weather data by Open-Meteo.com', url: WEATHER_PROVIDER_URL },
    { label: 'CC BY 4.0', url: WEATHER_LICENSE_URL },
];

/** The data licence requires these links beside every weather display. */
export function WeatherAttribution() {
    const { openUrl, failedUrl } = useOpenUrl();

    return (
        <View style={styles.row}>
            {LINKS.map(({ label, url }) => (
                <Touchable key={url} role="link" onPress={() => openUrl(url)} style={styles.link}>
                    <Text variant="caption" color="textSecondary" style={styles.label}>
                        {label}
                    </Text>
                </Touchable>
            ))}
            {failedUrl !== null && <LinkError url={failedUrl} style={styles.error} />}
        </View>
    );
}
