import { searchContent } from '@puncak/core';
import { findPassages } from '@puncak/core/server';
import type { ChatTurn } from '@puncak/core';
import type { Passage } from '@puncak/core/server';

const QUESTION_PASSAGE_COUNT = 5;
const CONTEXT_PASSAGE_COUNT = 4;

/** Returns the content ids of the latest subject and the latest mountain in `questions`. */
function findSubjectIds(questions: string[]): string[] {
    const links = [...questions].reverse().flatMap(searchContent);
    const subjects = [links[0], links.find(({ type }) => type === 'mountain')];
    return [...new Set(subjects.flatMap((link) => link?.id ?? []))];
}

/**
 * Returns the passages for the last question, then those for that question with the subjects of
 * the earlier ones, because a follow-up such as "is there water there?" does not name its subject.
 */
export function retrievePassages(turns: ChatTurn[]): Passage[] {
    const questions = turns.filter(({ role }) => role === 'user').map(({ text }) => text);
    const question = questions.at(-1) ?? '';
    const questionPassages = findPassages(question, QUESTION_PASSAGE_COUNT);
    const subjectIds = findSubjectIds(questions.slice(0, -1));
    if (subjectIds.length === 0) {
        return questionPassages;
    }

    const contextPassages = findPassages(
        [...subjectIds, question].join(' '),
        CONTEXT_PASSAGE_COUNT,
    );
    return [...new Set([...questionPassages, ...contextPassages])];
}
