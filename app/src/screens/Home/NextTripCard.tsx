import {
    countDaysBetween,
    formatDate,
    getDeviceDate,
    getMountain,
    getReadiness,
} from '@puncak/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge/Badge';
import { ContentImage } from '../../components/ContentImage/ContentImage';
import { NextStepButton } from '../../components/Readiness/NextStepButton';
import { ReadinessBadges } from '../../components/Readiness/ReadinessBadges';
import { formatCountdown } from '../../components/Readiness/readinessLabels';
import { Text } from '../../components/Text/Text';
import { useNow } from '../../hooks/useNow';
import { useTripRouteLabel } from '../../hooks/useTripRouteLabel';
import { useAppSelector } from '../../store/hooks';
import { selectRoute } from '../../store/routes.selectors';
import { scrims } from '../../theme';
import { useStyles } from './style';
import type { TripCardProps } from './TripCard';
import { TripCard } from './TripCard';
import { WarningSummary } from './WarningSummary';

export function NextTripCard({ trip, onDelete }: Pick<TripCardProps, 'trip' | 'onDelete'>) {
    const styles = useStyles();
    const route = useAppSelector((state) => selectRoute(state, trip.routeId));
    const routeLabel = useTripRouteLabel(trip);
    const dayCount = countDaysBetween(getDeviceDate(useNow()), trip.date);
    const readiness = getReadiness(trip);
    const isReady = readiness.step === 'ready';

    const footer = (
        <View style={styles.nextTripFooter}>
            {route && <WarningSummary trip={trip} route={route} />}
            {!isReady && <NextStepButton tripId={trip.id} readiness={readiness} />}
        </View>
    );

    return (
        <TripCard trip={trip} onDelete={onDelete} footer={footer}>
            <View style={styles.artwork}>
                <ContentImage
                    imageUrl={getMountain(trip.mountainId).imageUrl}
                    style={StyleSheet.absoluteFill}
                />
                <View style={styles.artworkBadges}>
                    <Badge label="Next trip" tone="primary" />
                    {isReady && <Badge label="Ready" tone="mint" icon="flag" />}
                </View>
                <LinearGradient
                    colors={scrims.imageBottom}
                    locations={[0, 0.7]}
                    style={styles.countdown}
                >
                    {dayCount > 1 && (
                        <Text variant="countdown" color="onImage">
                            {dayCount}
                        </Text>
                    )}
                    <View style={styles.countdownText}>
                        <Text variant={dayCount > 1 ? 'label' : 'heading'} color="onImage">
                            {dayCount > 1 ? 'days to go' : formatCountdown(dayCount)}
                        </Text>
                        <Text variant="secondary" weight="medium" color="onImage">
                            {formatDate(trip.date, 'long')}
                        </Text>
                    </View>
                </LinearGradient>
            </View>
            <View style={styles.nextTripSummary}>
                <View style={styles.nextTripName}>
                    <Text variant="heading">{trip.name}</Text>
                    <Text variant="secondary" color="textSecondary">
                        {routeLabel}
                    </Text>
                </View>
                <ReadinessBadges readiness={readiness} />
            </View>
        </TripCard>
    );
}
