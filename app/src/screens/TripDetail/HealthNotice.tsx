import type { Readiness } from '@puncak/core';
import { evaluateHealth } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { HEALTH_RESULTS } from '../../components/Readiness/readinessLabels';
import type { StoredTrip } from '../../store/trips/trips.slice';

/** Shows the reasons for a result other than Fit, or that the stored answers are unreadable. */
export function HealthNotice({ trip, readiness }: { trip: StoredTrip; readiness: Readiness }) {
    const navigation = useNavigation();
    const { healthResult } = readiness;

    if (trip.unreadableHealth !== null) {
        return (
            <Notice
                icon="lock-alert-outline"
                tone="warning"
                message="Your saved health answers could not be opened on this phone. Please answer the Health Check again."
            />
        );
    }
    if (!trip.health || healthResult === 'none' || healthResult === 'fit') {
        return null;
    }
    const { label, tone, icon } = HEALTH_RESULTS[healthResult];

    return (
        <Notice
            icon={icon}
            tone={tone}
            title={label}
            message={evaluateHealth(trip.health).reasons.join(' · ')}
        >
            <Button
                label="See the advice"
                variant="text"
                onPress={() => navigation.navigate('HealthResult', { tripId: trip.id })}
            />
        </Notice>
    );
}
