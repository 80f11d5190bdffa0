import context from '../../content/vocabulary/context.json';
import signs from '../../content/vocabulary/signs.json';
import subjects from '../../content/vocabulary/subjects.json';
import { gearItems, mountains, routes, topics, type ContentLink, type Mountain } from '../content';
import type { PhraseGroup } from './matching/phrases';
import { splitWords } from './splitWords';

const SEVERITIES = ['critical', 'serious', 'mild'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** A symptom or a dangerous situation. */
export interface Sign {
    severity: Severity;
    topicId: string;
    /** False for a sign with many causes, such as confusion, which says little about the topic. */
    isSpecific: boolean;
}

/** Wording that makes a sign more or less likely to be happening now. */
export interface Cue {
    name: string;
    scope: 'message' | 'sentence' | 'following' | 'question' | 'next';
    weight: number;
}

/** Wording that points to a topic, a gear item or a mountain. */
export interface Subject {
    link: ContentLink;
    strength: 'name' | 'strong' | 'weak';
}

type SubjectPhrases = Record<string, { strong: string[]; weak: string[] } | undefined>;

export const exceptionPhrases = context.exceptions;

export function listSignGroups(): PhraseGroup<Sign>[] {
    return signs.flatMap((group) =>
        SEVERITIES.map((severity) => ({
            phrases: group[severity],
            meaning: { severity, topicId: group.topicId, isSpecific: group.isSpecific },
        })),
    );
}

export function listCueGroups(): PhraseGroup<Cue>[] {
    return context.cues.map(({ phrases, ...cue }) => ({ phrases, meaning: cue as Cue }));
}

function toPhrase(text: string): string {
    return splitWords(text).join(' ');
}

/** "Via Kaliangkrik (Adipuro)" gives "kaliangkrik" and "adipuro". */
function listRoutePlaces(mountain: Mountain): string[] {
    return routes
        .filter(({ mountainId }) => mountainId === mountain.id)
        .flatMap(({ name }) => name.replace('Via ', '').split(/ to |\(/));
}

/** `keys` select the entries of subjects.json that apply to `link`. */
function createSubjectGroups(
    link: ContentLink,
    { name, tags, keys }: { name: string; tags: string[]; keys: string[] },
): PhraseGroup<Subject>[] {
    const phrasesByKey: SubjectPhrases = subjects[link.type];
    const listPhrases = (strength: 'strong' | 'weak') =>
        keys.flatMap((key) => phrasesByKey[key]?.[strength] ?? []);
    return [
        { phrases: [toPhrase(name)], meaning: { link, strength: 'name' } },
        { phrases: listPhrases('strong'), meaning: { link, strength: 'strong' } },
        {
            phrases: [...listPhrases('weak'), ...tags.map(toPhrase)],
            meaning: { link, strength: 'weak' },
        },
    ];
}

export function listSubjectGroups(): PhraseGroup<Subject>[] {
    return [
        ...topics.flatMap(({ id, title, tags }) =>
            createSubjectGroups({ type: 'topic', id }, { name: title, tags, keys: [id] }),
        ),
        ...gearItems.flatMap(({ id, name }) =>
            createSubjectGroups({ type: 'gear', id }, { name, tags: [], keys: [id] }),
        ),
        ...mountains.flatMap((mountain) => {
            const { id, name, province, difficulty } = mountain;
            const tags = [province, ...listRoutePlaces(mountain)];
            return createSubjectGroups(
                { type: 'mountain', id },
                { name, tags, keys: [id, province, difficulty] },
            );
        }),
    ];
}
