import { getMountain } from '@puncak/core';
import { useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/Button/ButtonRow';
import { HeroScreen } from '../../components/HeroScreen/HeroScreen';
import type { Plan } from '../../components/PlanSheet/PlanSheet';
import { PlanSheet } from '../../components/PlanSheet/PlanSheet';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { WeatherCard } from '../../components/WeatherCard/WeatherCard';
import type { StackScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMountainRoutes } from '../../store/routes.selectors';
import { createTrip } from '../../store/trips/trips.thunks';
import { HazardsSection } from './HazardsSection';
import { MountainSummary } from './MountainSummary';
import { AddRouteButton } from './RouteActions/AddRouteButton';
import { SeasonSection } from './SeasonSection';
import { TrailCard } from './TrailCard';

export function MountainDetailScreen({ navigation, route }: StackScreenProps<'MountainDetail'>) {
    const mountain = getMountain(route.params.mountainId);
    const dispatch = useAppDispatch();
    const trails = useAppSelector((state) => selectMountainRoutes(state, mountain.id));
    const [isPlanning, setIsPlanning] = useState(false);

    function handlePlan(plan: Plan) {
        const tripId = dispatch(createTrip({ ...plan, mountainId: mountain.id }));
        // Going back from the new trip leads to the trip list, not to planning it again.
        navigation.popTo('Tabs', { screen: 'Home' });
        navigation.navigate('TripDetail', { tripId });
    }

    const footer = (
        <ButtonRow>
            <Button
                label="View on map"
                icon="map-outline"
                variant="tonal"
                onPress={() =>
                    trails[0] && navigation.navigate('RouteMap', { routeId: trails[0].id })
                }
            />
            <Button label="Plan this climb" onPress={() => setIsPlanning(true)} />
        </ButtonRow>
    );

    return (
        <HeroScreen title={mountain.name} imageUrl={mountain.imageUrl} footer={footer}>
            <MountainSummary mountain={mountain} trailCount={trails.length} />
            <WeatherCard mountain={mountain} />
            <SectionHeader
                title="Trails"
                trailing={
                    <Text variant="secondary" color="textSecondary">
                        One way, uphill
                    </Text>
                }
            />
            {trails.map((trail) => (
                <TrailCard key={trail.id} route={trail} />
            ))}
            <AddRouteButton mountainId={mountain.id} />
            <SeasonSection mountain={mountain} />
            <HazardsSection mountain={mountain} />
            <PlanSheet
                mountain={mountain}
                isVisible={isPlanning}
                onSubmit={handlePlan}
                onClose={() => setIsPlanning(false)}
            />
        </HeroScreen>
    );
}
