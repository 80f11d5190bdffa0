import { gearItems, topics, type GearItem, type Topic, type TopicSection } from '../../content';
import type { Passage } from './types';

function formatSection({ body, list, callout }: TopicSection): string {
    const listLines = list?.items.map(
        (item, index) => `${list.isOrdered ? `${index + 1}.` : '•'} ${item}`,
    );
    const calloutLine = callout && `${callout.title}: ${callout.text}`;
    return [...body.split('\n\n'), ...(listLines ?? []), calloutLine].filter(Boolean).join('\n');
}

function listTopicPassages({ id, title, introduction, sections }: Topic): Passage[] {
    const source = { link: { type: 'topic', id }, title } as const;
    return [
        { ...source, heading: 'Overview', text: introduction },
        ...sections.map((section) => ({
            ...source,
            heading: section.heading,
            text: formatSection(section),
        })),
    ];
}

function listGearPassages(item: GearItem): Passage[] {
    const source = { link: { type: 'gear', id: item.id }, title: item.name } as const;
    return [
        { ...source, heading: 'Purpose', text: item.purpose },
        {
            ...source,
            heading: 'How to choose',
            text: `${item.howToChoose}\nTypical weight: ${item.weightRange}.`,
        },
        { ...source, heading: 'Care', text: item.care },
    ];
}

export function listGuidePassages(): Passage[] {
    return [...topics.flatMap(listTopicPassages), ...gearItems.flatMap(listGearPassages)];
}
