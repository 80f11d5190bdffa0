import { searchContent } from '@puncak/core';
import type { ChatTurn, ContentLink } from '@puncak/core';
import type { Passage } from '@puncak/core/server';
import type { LanguageModel } from '../../api/src/language-model/language-model';

const FOLLOW_UP_PATTERN = /^(and|what about|how about)\b|\b(there|it|them|sana|situ)\W*$/i;
const OVERVIEW_HEADING = 'Overview';
const MAX_QUOTE_COUNT = 2;
/** A second passage is quoted only if the answer stays this short. */
const MAX_COMBINED_LENGTH = 500;

/** Returns the links that the last question is about, best first. */
function findSubjects(turns: ChatTurn[]): ContentLink[] {
    const [question = '', ...earlierQuestions] = turns
        .filter(({ role }) => role === 'user')
        .map(({ text }) => text)
        .reverse();
    const links = searchContent(question);
    if (!FOLLOW_UP_PATTERN.test(question) || links.some(({ type }) => type === 'mountain')) {
        return links;
    }
    const subjectQuestion = earlierQuestions.find((text) => !FOLLOW_UP_PATTERN.test(text)) ?? '';
    return [...searchContent(subjectQuestion).slice(0, 1), ...links];
}

/** A topic's introduction holds no advice, so it is quoted only when no section was retrieved. */
function selectPassages(passages: Passage[], subject: ContentLink | undefined): Passage[] {
    const subjectPassages = passages.filter(({ link }) => link.id === subject?.id);
    const sections = subjectPassages.filter(
        ({ link, heading }) => link.type !== 'topic' || heading !== OVERVIEW_HEADING,
    );
    return (sections.length > 0 ? sections : subjectPassages).slice(0, MAX_QUOTE_COUNT);
}

function formatQuote({ title, heading, text }: Passage): string {
    return heading === OVERVIEW_HEADING ? text : `${title} · ${heading}\n${text}`;
}

/** Quotes the best retrieved passages of the question's main subject. */
export const fakeLanguageModel: LanguageModel = {
    async generateAnswer({ passages, turns }) {
        const links = findSubjects(turns);
        const quotes = selectPassages(passages, links[0]).map(formatQuote);
        const [bestQuote] = quotes;
        if (bestQuote === undefined) {
            return { intent: 'off_topic', answer: '', links: [] };
        }
        const combinedQuotes = quotes.join('\n\n');
        const answer = combinedQuotes.length <= MAX_COMBINED_LENGTH ? combinedQuotes : bestQuote;
        return { intent: 'hiking', answer, links };
    },
};
