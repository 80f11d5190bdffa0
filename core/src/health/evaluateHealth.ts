import { countCharacters } from '../text';
import type { HealthFlag } from './healthFlags';
import { CONDITION_FLAGS, ILLNESS_ADVICE, NOTES_FLAG, RED_FLAGS } from './healthFlags';
import type { HealthConditionId, HealthEvaluation, HealthInput } from './types';
import { HEALTH_CONDITION_IDS, MAX_HEALTH_NOTES_LENGTH, RED_FLAG_QUESTION_IDS } from './types';

const FIT_ADVICE = 'Answer again if you feel different before the trip.';

export function getConditionLabel(conditionId: HealthConditionId): string {
    return CONDITION_FLAGS[conditionId].reason;
}

/** Returns the user-facing error, or null. */
export function validateHealthNotes(notes: string): string | null {
    const characterCount = countCharacters(notes.trim());
    return characterCount > MAX_HEALTH_NOTES_LENGTH
        ? `Use ${MAX_HEALTH_NOTES_LENGTH} characters or fewer. This has ${characterCount}.`
        : null;
}

/** Drops the medical history when a certificate replaces it, so it is neither scored nor stored. */
export function normalizeHealthInput(input: HealthInput): HealthInput {
    return input.hasCertificate
        ? { ...input, conditions: [], notes: '' }
        : { ...input, notes: input.notes.trim() };
}

function collectFlags(input: HealthInput): HealthFlag[] {
    const { answers, hasCertificate, conditions, notes } = normalizeHealthInput(input);
    const hasCondition = (conditionId: HealthConditionId) =>
        conditions.includes(conditionId) ||
        (conditionId === 'recentIllness' && answers.recentIllness && !hasCertificate);

    return [
        ...RED_FLAG_QUESTION_IDS.filter((id) => answers[id]).map((id) => RED_FLAGS[id]),
        ...HEALTH_CONDITION_IDS.filter(hasCondition).map((id) => CONDITION_FLAGS[id]),
        ...(notes === '' ? [] : [NOTES_FLAG]),
    ];
}

/** Advice that never changes the result. */
function collectPreparationAdvice({ answers }: HealthInput): string[] {
    return [
        answers.recentIllness && ILLNESS_ADVICE,
        !answers.adequateSleep && 'Catch up on sleep in the nights before you set off.',
        !answers.recentExercise && 'Build up with regular walks and stairs before the trip.',
    ].filter((advice) => advice !== false);
}

export function evaluateHealth(input: HealthInput): HealthEvaluation {
    const flags = collectFlags(input);
    const blockingFlags = flags.filter((flag) => flag.result === 'not_recommended');
    const cautionFlags = flags.filter((flag) => flag.result === 'caution');
    const orderedFlags = [...blockingFlags, ...cautionFlags];

    // Caution advice is for the climb itself, and would contradict advice not to climb.
    const decidingFlags = blockingFlags.length > 0 ? blockingFlags : cautionFlags;
    const advice = [
        ...decidingFlags.flatMap((flag) => flag.advice),
        ...collectPreparationAdvice(input),
    ];

    return {
        result: orderedFlags[0]?.result ?? 'fit',
        reasons: orderedFlags.map((flag) => flag.reason),
        advice: [...new Set(flags.length > 0 ? advice : [...advice, FIT_ADVICE])],
    };
}
