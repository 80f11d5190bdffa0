import type { Trip } from '@puncak/core';
import { formatDate } from '@puncak/core';
import { useAppDispatch } from '../../store/hooks';
import { tripDeleted } from '../../store/trips/trips.slice';
import { ConfirmDialog } from '../Modal/ConfirmDialog';

interface DeleteTripDialogProps {
    trip: Trip;
    isVisible: boolean;
    onClose: () => void;
}

export function DeleteTripDialog({ trip, isVisible, onClose }: DeleteTripDialogProps) {
    const dispatch = useAppDispatch();

    function handleConfirm() {
        onClose();
        dispatch(tripDeleted({ tripId: trip.id }));
    }

    return (
        <ConfirmDialog
            isVisible={isVisible}
            title="Delete this trip?"
            message={`“${trip.name}” on ${formatDate(trip.date, 'short')} will be deleted, with its gear list and health answers. This cannot be undone.`}
            confirmLabel="Delete trip"
            onConfirm={handleConfirm}
            onCancel={onClose}
        />
    );
}
