import type { Itinerary, Route, Trip } from '@puncak/core';
import {
    buildTripOutline,
    formatClockTime,
    formatTripLength,
    getMountain,
    toCalendarDate,
} from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge/Badge';
import { Button } from '../../../components/Button/Button';
import { ButtonRow } from '../../../components/Button/ButtonRow';
import { Card } from '../../../components/Card/Card';
import { SharePlanButton } from '../../../components/SharePlanButton/SharePlanButton';
import { Text } from '../../../components/Text/Text';
import { Timeline } from '../../../components/Timeline/Timeline';
import { styles } from './style';

interface ItinerarySummaryProps {
    trip: Trip;
    route: Route;
    itinerary: Itinerary;
}

export function ItinerarySummary({ trip, route, itinerary }: ItinerarySummaryProps) {
    const navigation = useNavigation();
    const { days, endTimestamp, utcOffsetMinutes } = itinerary;
    const summitDay = days.find(({ topStop }) => topStop !== null);
    const isSingleDate = toCalendarDate(endTimestamp, utcOffsetMinutes) === trip.date;
    const formatTime = (timestamp: number) => formatClockTime(timestamp, utcOffsetMinutes);

    return (
        <Card>
            <View style={styles.heading}>
                <Text role="heading" variant="section">
                    {formatTripLength(itinerary)}
                </Text>
                <Text variant="secondary" color="textSecondary">
                    {`Times in ${getMountain(trip.mountainId).timeZone}`}
                </Text>
            </View>
            <Timeline
                events={buildTripOutline(itinerary)}
                utcOffsetMinutes={utcOffsetMinutes}
                headingDate={isSingleDate ? trip.date : undefined}
            />
            {summitDay?.topStop && (
                <View style={styles.badges}>
                    <Badge
                        label={`Sunrise ${formatTime(summitDay.sunriseTimestamp)}`}
                        icon="weather-sunset-up"
                        tone="warning"
                    />
                    <Badge
                        label={`Turn around by ${formatTime(summitDay.topStop.turnaroundTimestamp)}`}
                        icon="arrow-u-left-top"
                        tone="danger"
                    />
                </View>
            )}
            <ButtonRow>
                <Button
                    label="Itinerary"
                    icon="timeline-clock-outline"
                    variant="tonal"
                    isCompact
                    onPress={() => navigation.navigate('Itinerary', { tripId: trip.id })}
                />
                <SharePlanButton itinerary={itinerary} route={route} variant="neutral" isCompact />
            </ButtonRow>
        </Card>
    );
}
