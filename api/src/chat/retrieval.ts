import { findPassages } from '@puncak/core';
import type { ChatTurn, Passage } from '@puncak/core';

const QUESTION_PASSAGE_COUNT = 5;
const CONTEXT_PASSAGE_COUNT = 4;
/** User messages in the context query, the new question included. */
const CONTEXT_QUESTION_COUNT = 3;

/**
 * Returns the passages for the last question, then those for the recent questions together,
 * because a follow-up such as "is there water there?" does not name its subject.
 */
export function retrievePassages(turns: ChatTurn[]): Passage[] {
    const questions = turns.filter(({ role }) => role === 'user').map(({ text }) => text);
    const questionPassages = findPassages(questions.at(-1) ?? '', QUESTION_PASSAGE_COUNT);
    if (questions.length === 1) {
        return questionPassages;
    }

    const contextQuery = questions.slice(-CONTEXT_QUESTION_COUNT).join('\n');
    const contextPassages = findPassages(contextQuery, CONTEXT_PASSAGE_COUNT).filter(
        ({ text }) => !questionPassages.some((passage) => passage.text === text),
    );
    return [...questionPassages, ...contextPassages];
}
