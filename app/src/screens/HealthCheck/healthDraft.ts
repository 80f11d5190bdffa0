import type { HealthInput } from '@puncak/core';
import { HEALTH_QUESTION_IDS } from '@puncak/core';

/** The form's state, in which no question has a default. */
export interface HealthDraft extends Pick<HealthInput, 'conditions' | 'notes'> {
    answers: Partial<HealthInput['answers']>;
    hasCertificate?: boolean;
}

export const EMPTY_DRAFT: HealthDraft = { answers: {}, conditions: [], notes: '' };

/** The yes/no questions and the certificate question. */
export const QUESTION_COUNT = HEALTH_QUESTION_IDS.length + 1;

export function countAnswers({ answers, hasCertificate }: HealthDraft): number {
    return [...Object.values(answers), hasCertificate].filter((answer) => answer !== undefined)
        .length;
}

export function isDraftComplete(draft: HealthDraft): draft is HealthInput {
    return countAnswers(draft) === QUESTION_COUNT;
}
