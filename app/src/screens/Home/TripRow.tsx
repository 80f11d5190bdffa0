import type { Trip } from '@puncak/core';
import { formatDate, getMountain, getReadiness } from '@puncak/core';
import { memo } from 'react';
import { View } from 'react-native';
import { ContentImage } from '../../components/ContentImage/ContentImage';
import { Icon } from '../../components/Icon/Icon';
import { ReadinessBadges } from '../../components/Readiness/ReadinessBadges';
import { Text } from '../../components/Text/Text';
import { useTripRouteLabel } from '../../hooks/useTripRouteLabel';
import { useStyles } from './style';
import type { TripCardProps } from './TripCard';
import { TripCard } from './TripCard';

function TripRowContent({ trip }: { trip: Trip }) {
    const styles = useStyles();
    const routeLabel = useTripRouteLabel(trip);

    return (
        <View style={styles.row}>
            <ContentImage
                imageUrl={getMountain(trip.mountainId).imageUrl}
                style={styles.thumbnail}
            />
            <View style={styles.rowText}>
                <View>
                    <Text variant="label" numberOfLines={2}>
                        {trip.name}
                    </Text>
                    <Text variant="secondary" color="textSecondary">
                        {`${routeLabel} · ${formatDate(trip.date, 'short')}`}
                    </Text>
                </View>
                <ReadinessBadges readiness={getReadiness(trip)} />
            </View>
            <Icon name="chevron-right" size={22} color="textSecondary" />
        </View>
    );
}

export const TripRow = memo(function TripRow(props: Pick<TripCardProps, 'trip' | 'onDelete'>) {
    return (
        <TripCard {...props}>
            <TripRowContent trip={props.trip} />
        </TripCard>
    );
});
