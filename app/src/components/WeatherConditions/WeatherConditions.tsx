import { describeWeatherCode, formatTemperature } from '@puncak/core';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { WeatherIcon } from '../WeatherIcon/WeatherIcon';
import { styles } from './style';

interface WeatherConditionsProps {
    weatherCode: number | null;
    temperatureC: number | null;
    isNight: boolean;
    detail: string;
}

/** The headline of a weather card: the conditions at one moment. */
export function WeatherConditions({
    weatherCode,
    temperatureC,
    isNight,
    detail,
}: WeatherConditionsProps) {
    return (
        <View accessible style={styles.row}>
            <WeatherIcon weatherCode={weatherCode} isNight={isNight} size={48} />
            <Text variant="title">{formatTemperature(temperatureC)}</Text>
            <View style={styles.text}>
                <Text variant="label">{describeWeatherCode(weatherCode).label}</Text>
                <Text variant="secondary" color="textSecondary">
                    {detail}
                </Text>
            </View>
        </View>
    );
}
