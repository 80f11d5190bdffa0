import { searchContent } from '@puncak/core';
import type { ChatTurn, ContentLink, Passage } from '@puncak/core';
import type { LanguageModel } from '../../api/src/language-model/language-model';

const FOLLOW_UP_PATTERN = /^(and|what about|how about)\b|\b(there|it|them|sana|situ)\W*$/i;
const MAX_QUOTE_COUNT = 2;
/** A second passage is quoted only if the answer stays this short. */
const MAX_COMBINED_LENGTH = 750;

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

function formatQuote({ title, heading, text }: Passage): string {
    return heading === 'Overview' ? text : `${title} · ${heading}\n${text}`;
}

/** Quotes the best retrieved passage of each subject of the question. */
export const fakeLanguageModel: LanguageModel = {
    async generateAnswer({ passages, turns }) {
        const links = findSubjects(turns);
        const subjectPassages = links.flatMap(({ id }) => passages.find(({ link }) => link.id === id) ?? []);
        const quotes = [...new Set(subjectPassages)].slice(0, MAX_QUOTE_COUNT).map(formatQuote);
        const [bestQuote] = quotes;
        if (bestQuote === undefined) {
            return { intent: 'off_topic', answer: '', links: [] };
        }
        const combinedQuotes = quotes.join('\n\n');
        const answer = combinedQuotes.length <= MAX_COMBINED_LENGTH ? combinedQuotes : bestQuote;
        return { intent: 'hiking', answer, links };
    },
};
