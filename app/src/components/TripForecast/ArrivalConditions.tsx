import type { HourlyForecast, Mountain } from '@puncak/core';
import { describeTemperature, findHourAt, isNight } from '@puncak/core';
import { WeatherConditions } from '../WeatherConditions/WeatherConditions';

interface ArrivalConditionsProps {
    mountain: Mountain;
    hours: HourlyForecast[];
    timestamp: number;
}

/** Renders nothing once the hour of `timestamp` has passed. */
export function ArrivalConditions({ mountain, hours, timestamp }: ArrivalConditionsProps) {
    const hour = findHourAt(hours, timestamp);
    if (!hour) {
        return null;
    }
    return (
        <WeatherConditions
            weatherCode={hour.weatherCode}
            temperatureC={hour.temperatureC}
            isNight={isNight(mountain, timestamp)}
            detail={`On arrival · feels ${describeTemperature(hour.feelsLikeC)}`}
        />
    );
}
