import type { Mountain } from '@puncak/core';
import { formatMeters } from '@puncak/core';
import { Badge } from '../../components/Badge/Badge';
import { Card } from '../../components/Card/Card';
import { Divider } from '../../components/Card/Divider';
import { DIFFICULTY_LABELS, DifficultyDots } from '../../components/DifficultyDots/DifficultyDots';
import { HeroTitle } from '../../components/HeroScreen/HeroTitle';
import { IconLabel } from '../../components/IconLabel/IconLabel';
import { StatRow } from '../../components/StatRow/StatRow';
import { Text } from '../../components/Text/Text';

export function MountainSummary({
    mountain,
    trailCount,
}: {
    mountain: Mountain;
    trailCount: number;
}) {
    return (
        <Card isRaised>
            <HeroTitle
                title={mountain.name}
                badge={<Badge label={mountain.highlight} tone="action" />}
            >
                <IconLabel icon="map-marker-outline" label={mountain.province} />
            </HeroTitle>
            <StatRow
                stats={[
                    { label: 'Elevation', value: formatMeters(mountain.elevationM) },
                    {
                        label: DIFFICULTY_LABELS[mountain.difficulty],
                        value: <DifficultyDots difficulty={mountain.difficulty} />,
                    },
                    { label: trailCount === 1 ? 'Trail' : 'Trails', value: String(trailCount) },
                ]}
            />
            <Divider />
            <Text color="textSecondary">{mountain.description}</Text>
            {mountain.summitNote !== null && (
                <Text variant="secondary" color="textSecondary">
                    {mountain.summitNote}
                </Text>
            )}
        </Card>
    );
}
