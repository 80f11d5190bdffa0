import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { LinkButton } from '../../components/LinkButton/LinkButton';
import { Text } from '../../components/Text/Text';
import {
    WEATHER_LICENSE_URL,
    WEATHER_PROVIDER_URL,
} from '../../components/WeatherAttribution/WeatherAttribution';

export function CreditsSection() {
    return (
        <Card>
            <Text>
                Mountain and gear pictures are illustrations, not photographs. Never navigate by
                them.
            </Text>
            <Text>
                Route facts come from hikers’ GPS recordings, OpenStreetMap contributors, park
                notices and PVMBG. The base map is by Google.
            </Text>
            <Text>
                Typeface: DM Sans (SIL Open Font License). Icons: Material Design Icons by
                Pictogrammers (Apache 2.0).
            </Text>
            <View>
                <LinkButton label="Weather data by Open-Meteo.com" url={WEATHER_PROVIDER_URL} />
                <LinkButton label="Weather licence: CC BY 4.0" url={WEATHER_LICENSE_URL} />
            </View>
        </Card>
    );
}
