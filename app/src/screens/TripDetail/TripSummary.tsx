import type { Readiness, Route, Trip } from '@puncak/core';
import { countDaysBetween, formatDate, getDeviceDate, isTripPast } from '@puncak/core';
import { View } from 'react-native';
import { Badge } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import { HeroTitle } from '../../components/HeroScreen/HeroTitle';
import { formatCountdown } from '../../components/Readiness/readinessLabels';
import { PlanningTimeHint } from '../../components/StatRow/PlanningTimeHint';
import { RouteStats } from '../../components/StatRow/RouteStats';
import { Text } from '../../components/Text/Text';
import { useNow } from '../../hooks/useNow';
import { useTripRouteLabel } from '../../hooks/useTripRouteLabel';
import { ReadyStrip } from './ReadyStrip';
import { useStyles } from './style';

interface TripSummaryProps {
    trip: Trip;
    route: Route | undefined;
    readiness: Readiness;
}

export function TripSummary({ trip, route, readiness }: TripSummaryProps) {
    const styles = useStyles();
    const now = useNow();
    const routeLabel = useTripRouteLabel(trip);
    const badge = isTripPast(trip, route ? [route] : [], now) ? (
        <Badge icon="calendar-check-outline" label="Past trip" />
    ) : (
        <Badge
            icon="calendar-blank-outline"
            tone="success"
            label={formatCountdown(countDaysBetween(getDeviceDate(now), trip.date))}
        />
    );

    return (
        <Card isFlush isRaised>
            <View style={styles.summary}>
                <HeroTitle title={trip.name} badge={badge}>
                    <Text variant="secondary" color="textSecondary">
                        {`${routeLabel} · ${formatDate(trip.date, 'long')}`}
                    </Text>
                </HeroTitle>
                {route && <RouteStats route={route} />}
                {route && <PlanningTimeHint route={route} />}
            </View>
            {readiness.step === 'ready' && <ReadyStrip isFit={readiness.healthResult === 'fit'} />}
        </Card>
    );
}
