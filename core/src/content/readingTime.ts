import type { Topic, TopicSection } from './types';

// Below the usual 200–250, because many hikers read English as a second language.
const WORDS_PER_MINUTE = 160;

function listSectionTexts({ heading, body, list, callout }: TopicSection): string[] {
    return [heading, body, ...(list?.items ?? []), callout?.title ?? '', callout?.text ?? ''];
}

/** Counts the words of the introduction and the sections. */
export function countTopicWords({ introduction, sections }: Topic): number {
    const text = [introduction, ...sections.flatMap(listSectionTexts)].join(' ');
    return text.trim().split(/\s+/).length;
}

export function estimateReadingMinutes(topic: Topic): number {
    return Math.ceil(countTopicWords(topic) / WORDS_PER_MINUTE);
}
