import type { DailyForecast } from '@puncak/core';
import {
    describeTemperature,
    describeWeatherCode,
    formatDate,
    formatTemperature,
} from '@puncak/core';
import { View } from 'react-native';
import { Text } from '../Text/Text';
import { WeatherIcon } from '../WeatherIcon/WeatherIcon';
import { useStyles } from './style';

function describeDay(day: DailyForecast): string {
    const conditions = describeWeatherCode(day.weatherCode).label;
    const high = describeTemperature(day.maxTemperatureC);
    const low = describeTemperature(day.minTemperatureC);
    return `${formatDate(day.date, 'long')}: ${conditions}, high ${high}, low ${low}`;
}

export function ForecastDays({ days }: { days: DailyForecast[] }) {
    const styles = useStyles();

    return (
        <View style={styles.days}>
            {days.map((day) => (
                <View
                    key={day.date}
                    accessible
                    role="img"
                    aria-label={describeDay(day)}
                    style={styles.day}
                >
                    <WeatherIcon weatherCode={day.weatherCode} size={30} />
                    <View>
                        <Text variant="secondary" color="textSecondary">
                            {formatDate(day.date, 'weekday')}
                        </Text>
                        <Text variant="secondary" color="textSecondary">
                            <Text variant="secondary" weight="bold">
                                {formatTemperature(day.maxTemperatureC)}
                            </Text>
                            {` ${formatTemperature(day.minTemperatureC)}`}
                        </Text>
                    </View>
                </View>
            ))}
        </View>
    );
}
