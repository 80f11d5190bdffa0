import type { Readiness } from '@puncak/core';
import { formatCount } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard } from '../../components/Card/ListCard';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { ConfirmDialog } from '../../components/Modal/ConfirmDialog';
import { RenameSheet } from '../../components/Modal/RenameSheet';
import { HEALTH_RESULTS } from '../../components/Readiness/readinessLabels';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useAppDispatch } from '../../store/hooks';
import type { StoredTrip } from '../../store/trips/trips.slice';
import { healthChanged, tripRenamed } from '../../store/trips/trips.slice';

export function TripOptions({ trip, readiness }: { trip: StoredTrip; readiness: Readiness }) {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const [openModal, setOpenModal] = useState<'rename' | 'clearHealth' | null>(null);
    const { id: tripId } = trip;
    const closeModal = () => setOpenModal(null);

    function handleClearHealth() {
        closeModal();
        dispatch(healthChanged({ tripId, health: null }));
    }

    return (
        <>
            <SectionHeader title="Manage this trip" />
            <ListCard>
                <ListRow
                    title="Gear list"
                    subtitle={`${formatCount(readiness.essentialCount, 'essential')} ticked`}
                    leading={<IconTile icon="bag-personal-outline" />}
                    onPress={() => navigation.navigate('GearCheck', { tripId })}
                />
                {readiness.healthResult !== 'none' && (
                    <ListRow
                        title="Health result"
                        subtitle={HEALTH_RESULTS[readiness.healthResult].label}
                        leading={<IconTile icon="heart-pulse" />}
                        onPress={() => navigation.navigate('HealthResult', { tripId })}
                    />
                )}
                <ListRow
                    title="Rename trip"
                    leading={<IconTile icon="form-textbox" tone="neutral" />}
                    onPress={() => setOpenModal('rename')}
                />
                {(trip.health ?? trip.unreadableHealth) !== null && (
                    <ListRow
                        title="Clear health answers"
                        titleColor="danger"
                        leading={<IconTile icon="eraser" tone="danger" />}
                        onPress={() => setOpenModal('clearHealth')}
                    />
                )}
            </ListCard>
            <RenameSheet
                title="Rename trip"
                fieldLabel="Trip name"
                name={trip.name}
                isVisible={openModal === 'rename'}
                onSave={(name) => dispatch(tripRenamed({ tripId, name }))}
                onClose={closeModal}
            />
            <ConfirmDialog
                isVisible={openModal === 'clearHealth'}
                title="Clear health answers?"
                message="They will be removed from this phone, and you will need to do the Health Check again."
                confirmLabel="Clear answers"
                onConfirm={handleClearHealth}
                onCancel={closeModal}
            />
        </>
    );
}
