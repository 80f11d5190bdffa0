import type { Trip, TripGroups } from '@puncak/core';
import { memo, useCallback, useState } from 'react';
import { FlatList, View } from 'react-native';
import { DeleteTripDialog } from '../../components/DeleteTripDialog/DeleteTripDialog';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { NextTripCard } from './NextTripCard';
import { PlanTripButton } from './PlanTripButton';
import { useStyles } from './style';
import { TripRow } from './TripRow';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export const TripList = memo(function TripList({ tripGroups }: { tripGroups: TripGroups }) {
    const styles = useStyles();
    const [deletion, setDeletion] = useState<{ trip: Trip; isVisible: boolean } | null>(null);
    const requestDeletion = useCallback((trip: Trip) => setDeletion({ trip, isVisible: true }), []);
    const [nextTrip, ...laterTrips] = tripGroups.upcoming;

    const header = (
        <View style={styles.spaced}>
            <UnreadableDataNotice />
            {nextTrip && (
                <NextTripCard key={nextTrip.id} trip={nextTrip} onDelete={requestDeletion} />
            )}
            <SectionHeader
                title={nextTrip ? 'Later' : 'Upcoming'}
                trailing={<PlanTripButton variant="text" />}
            />
            {laterTrips.length === 0 && (
                <Text color="textSecondary">
                    {nextTrip ? 'No other trips planned.' : 'No trips planned. Where to next?'}
                </Text>
            )}
        </View>
    );

    return (
        <>
            <FlatList
                data={[...laterTrips, ...tripGroups.past]}
                initialNumToRender={5}
                windowSize={5}
                ListHeaderComponent={header}
                contentContainerStyle={[styles.content, styles.spaced]}
                renderItem={({ item: trip, index }) => (
                    <View style={styles.spaced}>
                        {index === laterTrips.length && <SectionHeader title="Past" />}
                        <TripRow trip={trip} onDelete={requestDeletion} />
                    </View>
                )}
            />
            {deletion && (
                <DeleteTripDialog
                    {...deletion}
                    onClose={() => setDeletion({ ...deletion, isVisible: false })}
                />
            )}
        </>
    );
});
