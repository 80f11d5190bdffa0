import { getMountain, getReadiness } from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/Button/ButtonRow';
import { DeleteTripDialog } from '../../components/DeleteTripDialog/DeleteTripDialog';
import { HeroScreen } from '../../components/HeroScreen/HeroScreen';
import { SosButton } from '../../components/IconButton/SosButton';
import { Notice } from '../../components/Notice/Notice';
import { PlanSheet } from '../../components/PlanSheet/PlanSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRoute } from '../../store/routes.selectors';
import type { StoredTrip } from '../../store/trips/trips.slice';
import { tripEdited } from '../../store/trips/trips.slice';
import { Briefing } from './Briefing/Briefing';
import { HealthNotice } from './HealthNotice';
import { ReadinessSteps } from './ReadinessSteps';
import { TripOptions } from './TripOptions';
import { TripSummary } from './TripSummary';

export function TripDetail({ trip }: { trip: StoredTrip }) {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const route = useAppSelector((state) => selectRoute(state, trip.routeId));
    const [openModal, setOpenModal] = useState<'edit' | 'delete' | null>(null);
    const mountain = getMountain(trip.mountainId);
    const readiness = getReadiness(trip);
    const isReady = readiness.step === 'ready';

    const openEditor = () => setOpenModal('edit');
    const closeModal = () => setOpenModal(null);

    const footer = (
        <ButtonRow>
            <Button
                label="Map"
                icon="map-outline"
                variant="tonal"
                disabled={!route}
                onPress={() => navigation.navigate('RouteMap', { routeId: trip.routeId })}
            />
            <Button
                label="Edit"
                aria-label="Edit date and route"
                icon="pencil-outline"
                variant="neutral"
                onPress={openEditor}
            />
            <Button
                label="Delete"
                icon="trash-can-outline"
                variant="destructive"
                onPress={() => setOpenModal('delete')}
            />
        </ButtonRow>
    );

    return (
        <HeroScreen
            title={trip.name}
            imageUrl={mountain.imageUrl}
            heightRatio={isReady ? 0.3 : 0.38}
            renderAction={(variant) => <SosButton variant={variant} params={{ tripId: trip.id }} />}
            footer={footer}
        >
            <TripSummary trip={trip} route={route} readiness={readiness} />
            {!route && (
                <Notice
                    icon="map-marker-question-outline"
                    tone="warning"
                    message="That route is no longer available. Pick another one. Your gear list and health answers are kept."
                >
                    <Button label="Pick a route" variant="text" onPress={openEditor} />
                </Notice>
            )}
            {!isReady && <ReadinessSteps tripId={trip.id} readiness={readiness} />}
            <HealthNotice trip={trip} readiness={readiness} />
            {route && <Briefing trip={trip} route={route} onEditPlan={openEditor} />}
            <TripOptions trip={trip} readiness={readiness} />
            <PlanSheet
                mountain={mountain}
                savedPlan={trip}
                isVisible={openModal === 'edit'}
                onSubmit={(plan) => dispatch(tripEdited({ tripId: trip.id, ...plan }))}
                onClose={closeModal}
            />
            <DeleteTripDialog trip={trip} isVisible={openModal === 'delete'} onClose={closeModal} />
        </HeroScreen>
    );
}
