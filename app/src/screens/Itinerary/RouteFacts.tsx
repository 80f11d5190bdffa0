import type { Itinerary, Mountain, Route } from '@puncak/core';
import { formatMeters } from '@puncak/core';
import { ListCard } from '../../components/Card/ListCard';
import type { IconName } from '../../components/Icon/Icon';
import { IconTile } from '../../components/IconTile/IconTile';
import { ListRow } from '../../components/ListRow/ListRow';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { useOpenContent } from '../../hooks/useOpenContent';

const ALTITUDE_RISK_M = 2500;

interface RouteFactsProps {
    mountain: Mountain;
    route: Route;
    itinerary: Itinerary;
}

export function RouteFacts({ mountain, route, itinerary }: RouteFactsProps) {
    const openContent = useOpenContent();
    const topElevationM = itinerary.top.checkpoint.elevationM ?? mountain.elevationM;
    const hasWaterPoint = itinerary.waypoints.some(({ checkpoint }) => checkpoint.hasWater);

    function renderFact(fact: { icon: IconName; title: string; text: string; topicId: string }) {
        return (
            <ListRow
                title={fact.title}
                subtitle={fact.text}
                leading={<IconTile icon={fact.icon} />}
                onPress={() => openContent({ type: 'topic', id: fact.topicId })}
            />
        );
    }

    return (
        <>
            <SectionHeader title="Good to know" />
            <ListCard>
                {renderFact({
                    icon: 'ticket-confirmation-outline',
                    title: 'Permit',
                    text: route.permitNote,
                    topicId: 'permits-and-etiquette',
                })}
                {topElevationM >= ALTITUDE_RISK_M &&
                    renderFact({
                        icon: 'image-filter-hdr',
                        title: `Altitude up to ${formatMeters(topElevationM)}`,
                        text: `Altitude sickness can start near ${formatMeters(ALTITUDE_RISK_M)}, however fit you are.`,
                        topicId: 'altitude-sickness',
                    })}
                {renderFact({
                    icon: 'water-outline',
                    title: hasWaterPoint ? 'Springs can run dry' : 'No known water on the way',
                    text: 'The litres allow half a litre an hour and a reserve. Heat and hard climbing can double that. Ask at the basecamp.',
                    topicId: 'water-and-food',
                })}
                {renderFact({
                    icon: 'arrow-u-left-top',
                    title: 'Keep the turnaround',
                    text: 'Start down by then, even short of the top. Storms build after noon.',
                    topicId: 'weather-and-lightning',
                })}
            </ListCard>
            <Text variant="secondary" color="textSecondary">
                Times are estimates with breaks. Plan for your slowest walker, and follow the
                basecamp’s instructions.
            </Text>
        </>
    );
}
