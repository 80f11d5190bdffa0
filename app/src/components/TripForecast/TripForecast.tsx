import type { Mountain, TimeRange } from '@puncak/core';
import { formatDate, formatUpdatedLabel, HOURLY_FORECAST_DAY_COUNT } from '@puncak/core';
import { useNow } from '../../hooks/useNow';
import { useTripForecast } from '../../hooks/useTripForecast';
import { Card } from '../Card/Card';
import { ExpiredForecastNotice } from '../ForecastStatus/ExpiredForecastNotice';
import { ForecastMessage } from '../ForecastStatus/ForecastMessage';
import { ForecastSkeleton } from '../ForecastStatus/ForecastSkeleton';
import { ForecastUnavailable } from '../ForecastStatus/ForecastUnavailable';
import { IconLabel } from '../IconLabel/IconLabel';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { Text } from '../Text/Text';
import { WeatherAttribution } from '../WeatherAttribution/WeatherAttribution';
import { ArrivalConditions } from './ArrivalConditions';
import { ForecastChart } from './ForecastChart';
import { styles } from './style';

const SKELETON_BODY_HEIGHT = 400;

interface TripForecastProps extends TimeRange {
    mountain: Mountain;
    /** The arrival at the top of the route, in epoch milliseconds. */
    summitTimestamp: number;
}

/** Renders nothing once the trip has ended. */
export function TripForecast({ mountain, summitTimestamp, ...range }: TripForecastProps) {
    const now = useNow();
    const forecast = useTripForecast(mountain, range);

    if (forecast.status === 'ended') {
        return null;
    }
    if (forecast.status !== 'ready') {
        return (
            <Card style={styles.card}>
                <SectionHeader title="Summit forecast" />
                {forecast.status === 'loading' && (
                    <ForecastSkeleton bodyHeight={SKELETON_BODY_HEIGHT} />
                )}
                {forecast.status === 'unavailable' && (
                    <ForecastUnavailable onRetry={forecast.retry} />
                )}
                {forecast.status === 'notOpen' && (
                    <ForecastMessage
                        icon="calendar-clock"
                        title={`Opens ${formatDate(forecast.openingDate, 'long')}`}
                        message={`Forecasts cover ${HOURLY_FORECAST_DAY_COUNT} days. Come back then for your hour-by-hour weather.`}
                    />
                )}
            </Card>
        );
    }

    const { hours } = forecast;
    const updatedLabel = formatUpdatedLabel(forecast.fetchedAt, now, mountain.timeZone);
    const age = (
        <Text variant="caption" color="textSecondary">
            {updatedLabel}
        </Text>
    );
    return (
        <Card style={styles.card}>
            <SectionHeader title="Summit forecast" trailing={forecast.isFresh && age} />
            {!forecast.isFresh && (
                <ExpiredForecastNotice
                    updatedLabel={updatedLabel}
                    isUpdating={forecast.isUpdating}
                    onRetry={forecast.retry}
                />
            )}
            <ArrivalConditions mountain={mountain} hours={hours} timestamp={summitTimestamp} />
            <ForecastChart
                hours={hours}
                timeZone={mountain.timeZone}
                summitTimestamp={summitTimestamp}
            />
            <IconLabel icon="weather-windy" label="Summit wind can be stronger than forecast." />
            <WeatherAttribution />
        </Card>
    );
}
