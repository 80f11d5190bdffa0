import type { HealthConditionId, HealthResult, RED_FLAG_QUESTION_IDS } from './types';

export interface HealthFlag {
    result: Exclude<HealthResult, 'fit'>;
    reason: string;
    advice: string[];
}

const RED_FLAG_ADVICE = [
    'See a doctor before you plan any climb.',
    'If it is happening now, call 119 or 112.',
];
const POSTPONE_ADVICE = 'Put off this climb until a doctor who knows your history clears it.';
const CONSULT_ADVICE = 'Talk to a doctor about this climb before you go.';
const LEADER_ADVICE = 'Tell your group what to watch for, and turn back if you feel worse.';
export const ILLNESS_ADVICE = 'Wait until you have fully recovered before you climb.';

export const RED_FLAGS: Record<(typeof RED_FLAG_QUESTION_IDS)[number], HealthFlag> = {
    chestPain: { result: 'not_recommended', reason: 'Chest pain', advice: RED_FLAG_ADVICE },
    fainting: { result: 'not_recommended', reason: 'Fainting', advice: RED_FLAG_ADVICE },
    breathlessAtRest: {
        result: 'not_recommended',
        reason: 'Shortness of breath at rest',
        advice: RED_FLAG_ADVICE,
    },
};

export const CONDITION_FLAGS: Record<HealthConditionId, HealthFlag> = {
    heartDisease: { result: 'not_recommended', reason: 'Heart disease', advice: [POSTPONE_ADVICE] },
    uncontrolledEpilepsy: {
        result: 'not_recommended',
        reason: 'Uncontrolled epilepsy',
        advice: [POSTPONE_ADVICE],
    },
    pregnancy: { result: 'not_recommended', reason: 'Pregnancy', advice: [POSTPONE_ADVICE] },
    recentSurgery: {
        result: 'not_recommended',
        reason: 'Surgery within 3 months',
        advice: [POSTPONE_ADVICE],
    },
    asthma: {
        result: 'caution',
        reason: 'Asthma',
        advice: [
            CONSULT_ADVICE,
            'Keep your inhaler within reach, and stay away from volcanic gas.',
            LEADER_ADVICE,
        ],
    },
    hypertension: {
        result: 'caution',
        reason: 'Hypertension',
        advice: [CONSULT_ADVICE, 'Pack any medicine you usually take.', LEADER_ADVICE],
    },
    diabetes: {
        result: 'caution',
        reason: 'Diabetes',
        advice: [CONSULT_ADVICE, 'Carry your usual supplies and spare food.', LEADER_ADVICE],
    },
    recentIllness: { result: 'caution', reason: 'Recent illness', advice: [ILLNESS_ADVICE] },
};

export const NOTES_FLAG: HealthFlag = {
    result: 'caution',
    reason: 'Your own note on your health',
    advice: [CONSULT_ADVICE, LEADER_ADVICE],
};
