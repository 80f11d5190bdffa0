import { gearItems, mountains, topics, type ContentLink } from '../content';

export interface Passage {
    link: ContentLink;
    title: string;
    heading: string;
    text: string;
}

export function listPassages(): Passage[] {
    return [
        ...topics.flatMap(({ id, title, sections }) =>
            sections.map(({ heading, body }): Passage => ({
                link: { type: 'topic', id },
                title,
                heading,
                text: body,
            })),
        ),
        ...gearItems.map(({ id, name, purpose }): Passage => ({
            link: { type: 'gear', id },
            title: name,
            heading: 'Purpose',
            text: purpose,
        })),
        ...mountains.map(({ id, name, description }): Passage => ({
            link: { type: 'mountain', id },
            title: name,
            heading: 'Overview',
            text: description,
        })),
    ];
}
