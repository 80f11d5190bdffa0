import { buildEmergencyMessage, findReferenceCheckpoint, formatPlannedRoute } from '@puncak/core';
import { useMemo } from 'react';
import { Card } from '../../components/Card/Card';
import { IconLabel } from '../../components/IconLabel/IconLabel';
import { useLocation } from '../../hooks/useLocation';
import { useAppSelector } from '../../store/hooks';
import { selectRoutes } from '../../store/routes.selectors';
import { LocationNotice } from './LocationNotice';
import { MessageActions } from './MessageActions';
import { PositionReadout } from './PositionReadout';
import type { Plan } from './usePlannedRoute';

export function PositionCard({ plan }: { plan: Plan }) {
    const location = useLocation();
    const routes = useAppSelector(selectRoutes);
    const { position: fix } = location;
    const { plannedRoute, departureDate } = plan;
    const nearest = useMemo(
        // Routes share checkpoints, and the first route wins a tie.
        () =>
            fix && findReferenceCheckpoint(plannedRoute ? [plannedRoute, ...routes] : routes, fix),
        [fix, plannedRoute, routes],
    );

    return (
        <Card>
            <PositionReadout fix={fix} nearest={nearest} />
            <LocationNotice location={location} />
            {plannedRoute && (
                <IconLabel
                    icon="map-marker-path"
                    label={formatPlannedRoute(plannedRoute, departureDate)}
                />
            )}
            <MessageActions message={buildEmergencyMessage({ ...plan, fix, nearest })} />
        </Card>
    );
}
