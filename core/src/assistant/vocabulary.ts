import context from '../../content/vocabulary/context.json';
import signs from '../../content/vocabulary/signs.json';
import subjects from '../../content/vocabulary/subjects.json';
import { gearItems, mountains, routes, topics, type ContentLink } from '../content';
import type { PhraseGroup } from './matching/phrases';
import { splitWords } from './splitWords';

const SEVERITIES = ['critical', 'serious', 'mild'] as const;
export type Severity = (typeof SEVERITIES)[number];

const STRENGTHS = ['name', 'strong', 'weak', 'vague'] as const;
export type Strength = (typeof STRENGTHS)[number];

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
    strength: Strength;
}

type SubjectPhrases = Partial<Record<Strength, string[]>>;

const subjectPhrases: Record<ContentLink['type'], Record<string, SubjectPhrases>> = subjects;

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

/** The single words that point strongly to `link`. */
export function listSynonyms({ type, id }: ContentLink): string[] {
    return (subjectPhrases[type][id]?.strong ?? [])
        .filter((phrase) => !phrase.includes(' '))
        .flatMap((phrase) => phrase.split('|'))
        .filter((term) => !term.startsWith('$'));
}

function toPhrase(text: string): string {
    return splitWords(text).join(' ');
}

/** "Via Kaliangkrik (Adipuro)" gives "kaliangkrik" and "adipuro". */
function listRoutePlaces(mountainId: string): string[] {
    return routes
        .filter((route) => route.mountainId === mountainId)
        .flatMap(({ name }) => name.replace('Via ', '').split(/ to |\(/));
}

function createSubjectGroups(
    link: ContentLink,
    sources: (SubjectPhrases | undefined)[],
): PhraseGroup<Subject>[] {
    return STRENGTHS.map((strength) => ({
        phrases: sources.flatMap((source) => source?.[strength] ?? []),
        meaning: { link, strength },
    }));
}

/** Joins the phrases of subjects.json with the names and tags of the bundled content. */
export function listSubjectGroups(): PhraseGroup<Subject>[] {
    return [
        ...topics.flatMap(({ id, title, tags }) =>
            createSubjectGroups({ type: 'topic', id }, [
                { name: [toPhrase(title)], vague: tags.map(toPhrase) },
                subjectPhrases.topic[id],
            ]),
        ),
        ...gearItems.flatMap(({ id, name }) =>
            createSubjectGroups({ type: 'gear', id }, [
                { name: [toPhrase(name)] },
                subjectPhrases.gear[id],
            ]),
        ),
        ...mountains.flatMap(({ id, name, province, difficulty }) =>
            createSubjectGroups({ type: 'mountain', id }, [
                {
                    name: [toPhrase(name)],
                    weak: listRoutePlaces(id).map(toPhrase),
                    vague: [toPhrase(province)],
                },
                ...[id, province, difficulty].map((key) => subjectPhrases.mountain[key]),
            ]),
        ),
    ];
}
