import { buildEmergencyMessage, findReferenceCheckpoint, describePlan } from '@puncak/core';
import { useMemo } from 'react';
import { Card } from '../../components/Card/Card';
import { IconLabel } from '../../components/IconLabel/IconLabel';
import { useLocation } from '../../hooks/useLocation';
import { useAppSelector } from '../../store/hooks';
import { selectRoutes } from '../../store/routes.selectors';
import { LocationNotice } from './LocationNotice';
import { MessageActions } from './MessageActions';
import { PositionReadout } from './PositionReadout';
import { useStyles } from './style';
import type { Plan } from './usePlannedRoute';

export function PositionCard({ plan }: { plan: Plan }) {
    const styles = useStyles();
    const location = useLocation();
    const routes = useAppSelector(selectRoutes);
    const { position: fix } = location;
    const { plannedRoute } = plan;
    const nearest = useMemo(
        // Routes share checkpoints, and the first route wins a tie.
        () =>
            fix && findReferenceCheckpoint(plannedRoute ? [plannedRoute, ...routes] : routes, fix),
        [fix, plannedRoute, routes],
    );
    const details = { ...plan, fix, nearest };
    const planDescription = describePlan(details);

    return (
        <Card style={styles.positionCard}>
            <PositionReadout fix={fix} nearest={nearest} />
            <LocationNotice location={location} />
            {planDescription !== null && (
                <IconLabel icon="map-marker-path" label={planDescription} />
            )}
            <MessageActions message={buildEmergencyMessage(details)} />
        </Card>
    );
}
