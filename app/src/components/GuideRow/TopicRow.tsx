import type { Topic } from '@puncak/core';
import { estimateReadingMinutes } from '@puncak/core';
import { useOpenContent } from '../../hooks/useOpenContent';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';

const ICONS_BY_TOPIC_ID: Record<string, IconName> = {
    navigation: 'compass-outline',
    hypothermia: 'snowflake-thermometer',
    'altitude-sickness': 'lungs',
    'leave-no-trace': 'leaf',
    packing: 'bag-personal-outline',
    'weather-and-lightning': 'weather-lightning',
    'water-and-food': 'water-outline',
    'heat-illness': 'sun-thermometer-outline',
    'first-aid': 'medical-bag',
    'volcano-safety': 'volcano-outline',
    'getting-lost': 'map-marker-question-outline',
    training: 'stairs-up',
    'night-hiking': 'weather-night',
    'permits-and-etiquette': 'card-account-details-outline',
};

const TONES_BY_CATEGORY: Record<string, Tone> = { Health: 'danger', Safety: 'warning' };

/** "Stay on the trail in fog · 5 min", with a no-break space before the unit. */
export function formatTopicSubtitle(topic: Topic): string {
    return `${topic.summary} · ${estimateReadingMinutes(topic)}\u00A0min`;
}

export function TopicRow({ topic }: { topic: Topic }) {
    const openContent = useOpenContent();
    const icon = ICONS_BY_TOPIC_ID[topic.id] ?? 'book-open-outline';

    return (
        <ListRow
            title={topic.title}
            subtitle={formatTopicSubtitle(topic)}
            leading={<IconTile icon={icon} tone={TONES_BY_CATEGORY[topic.category]} />}
            onPress={() => openContent({ type: 'topic', id: topic.id })}
        />
    );
}
