import type { Itinerary, Mountain, Route } from '@puncak/core';
import { formatClockTime, formatDate, formatTripLength, toCalendarDate } from '@puncak/core';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { ContentImage } from '../../components/ContentImage/ContentImage';
import { StatRow } from '../../components/StatRow/StatRow';
import { Text } from '../../components/Text/Text';
import { styles } from './style';

interface OverviewProps {
    mountain: Mountain;
    route: Route;
    itinerary: Itinerary;
}

export function Overview({ mountain, route, itinerary }: OverviewProps) {
    const { utcOffsetMinutes } = itinerary;
    const buildStat = (label: string, timestamp: number) => ({
        label: `${label} · ${formatDate(toCalendarDate(timestamp, utcOffsetMinutes), 'weekday')}`,
        value: formatClockTime(timestamp, utcOffsetMinutes),
    });

    return (
        <Card>
            <View style={styles.row}>
                <ContentImage imageUrl={mountain.imageUrl} style={styles.thumbnail} />
                <View style={styles.rowText}>
                    <Text variant="heading">{mountain.name}</Text>
                    <Text variant="secondary" color="textSecondary">
                        {route.name}
                    </Text>
                    <Text variant="secondary" color="textSecondary">
                        {`${formatTripLength(itinerary)} · Times in ${mountain.timeZone}`}
                    </Text>
                </View>
            </View>
            <StatRow
                stats={[
                    buildStat('Start', itinerary.startTimestamp),
                    buildStat('Top', itinerary.topTimestamp),
                    buildStat('Back', itinerary.endTimestamp),
                ]}
            />
        </Card>
    );
}
