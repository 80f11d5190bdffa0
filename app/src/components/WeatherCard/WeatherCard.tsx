import type { Mountain } from '@puncak/core';
import { formatUpdatedLabel, formatWindSpeed, getSummitOutlook, isNight } from '@puncak/core';
import { View } from 'react-native';
import { useForecast } from '../../hooks/useForecast';
import { useNow } from '../../hooks/useNow';
import { Card } from '../Card/Card';
import { ExpiredForecastNotice } from '../ForecastStatus/ExpiredForecastNotice';
import { ForecastSkeleton } from '../ForecastStatus/ForecastSkeleton';
import { ForecastUnavailable } from '../ForecastStatus/ForecastUnavailable';
import { Text } from '../Text/Text';
import { WeatherAttribution } from '../WeatherAttribution/WeatherAttribution';
import { WeatherConditions } from '../WeatherConditions/WeatherConditions';
import { ForecastDays } from './ForecastDays';
import { useStyles } from './style';

const SKELETON_BODY_HEIGHT = 138;

export function WeatherCard({ mountain }: { mountain: Mountain }) {
    const styles = useStyles();
    const now = useNow();
    const { forecast, isLoading, retry } = useForecast(mountain, 'daily');
    const outlook = forecast && getSummitOutlook(forecast, now, mountain.timeZone);

    if (!outlook || outlook.days.length === 0) {
        return (
            <Card>
                {isLoading ? (
                    <ForecastSkeleton bodyHeight={SKELETON_BODY_HEIGHT} />
                ) : (
                    <ForecastUnavailable onRetry={retry} />
                )}
            </Card>
        );
    }

    const { current, days } = outlook;
    const updatedLabel = formatUpdatedLabel(forecast.fetchedAt, now, mountain.timeZone);
    return (
        <Card>
            {current ? (
                <WeatherConditions
                    weatherCode={current.weatherCode}
                    temperatureC={current.temperatureC}
                    isNight={isNight(mountain, now)}
                    detail={`Summit · wind ${formatWindSpeed(current.windSpeedKmh)}`}
                />
            ) : (
                <>
                    <Text variant="label">Summit forecast</Text>
                    <ExpiredForecastNotice
                        updatedLabel={updatedLabel}
                        isUpdating={isLoading}
                        onRetry={retry}
                    />
                </>
            )}
            <ForecastDays days={days} />
            {current && (
                <View style={styles.footnotes}>
                    <Text variant="caption" color="textSecondary">
                        {updatedLabel}
                    </Text>
                    <Text variant="caption" color="textSecondary">
                        Summit wind can be stronger
                    </Text>
                </View>
            )}
            <WeatherAttribution />
        </Card>
    );
}
