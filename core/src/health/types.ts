export const RED_FLAG_QUESTION_IDS = ['chestPain', 'fainting', 'breathlessAtRest'] as const;
export const HEALTH_QUESTION_IDS = [
    ...RED_FLAG_QUESTION_IDS,
    'recentIllness',
    'adequateSleep',
    'recentExercise',
] as const;
export type HealthQuestionId = (typeof HEALTH_QUESTION_IDS)[number];

export const HEALTH_CONDITION_IDS = [
    'asthma',
    'hypertension',
    'diabetes',
    'heartDisease',
    'pregnancy',
    'uncontrolledEpilepsy',
    'recentIllness',
    'recentSurgery',
] as const;
export type HealthConditionId = (typeof HEALTH_CONDITION_IDS)[number];

export const MAX_HEALTH_NOTES_LENGTH = 500;

export interface HealthInput {
    answers: Record<HealthQuestionId, boolean>;
    hasCertificate: boolean;
    conditions: HealthConditionId[];
    notes: string;
}

export interface HealthAnswer extends HealthInput {
    /** ISO 8601 date and time. */
    evaluatedAt: string;
}

export type HealthResult = 'fit' | 'caution' | 'not_recommended';

export interface HealthEvaluation {
    result: HealthResult;
    /** Every flag, the most severe first. */
    reasons: string[];
    advice: string[];
}
