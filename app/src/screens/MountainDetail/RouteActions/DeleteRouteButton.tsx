import type { Route, Trip } from '@puncak/core';
import { formatDate } from '@puncak/core';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton/IconButton';
import { ConfirmDialog } from '../../../components/Modal/ConfirmDialog';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { routeDeleted } from '../../../store/importedRoutes/importedRoutes.slice';
import { selectTrips } from '../../../store/trips/trips.selectors';

function describeDeletion(route: Route, trips: Trip[]): string {
    const deletion = `“${route.name}” will be deleted from this phone. Your GPX file is not affected.`;
    const tripLabels = trips
        .filter(({ routeId }) => routeId === route.id)
        .map(({ name, date }) => `“${name}” on ${formatDate(date, 'short')}`);
    if (tripLabels.length === 0) {
        return deletion;
    }
    const consequence =
        tripLabels.length === 1
            ? 'That trip keeps its gear and health answers'
            : 'Those trips keep their gear and health answers';
    return `${deletion}\n\nIt is used by ${tripLabels.join(', ')}. ${consequence}, and will ask for another route.`;
}

export function DeleteRouteButton({ route }: { route: Route }) {
    const dispatch = useAppDispatch();
    const message = useAppSelector((state) => describeDeletion(route, selectTrips(state)));
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <>
            <IconButton
                icon="trash-can-outline"
                label={`Delete ${route.name}`}
                variant="muted"
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmDialog
                isVisible={isConfirming}
                title="Delete this route?"
                message={message}
                confirmLabel="Delete route"
                onConfirm={() => dispatch(routeDeleted({ routeId: route.id }))}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
}
