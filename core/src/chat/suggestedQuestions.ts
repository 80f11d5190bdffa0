const GENERAL_QUESTIONS = [
    'What are the essentials?',
    'Best first mountain?',
    'How much water should I carry?',
    'Signs of altitude sickness?',
];

/** `mountainName` is the mountain of the next trip, if there is one. */
export function getSuggestedQuestions(mountainName: string | undefined): string[] {
    if (mountainName === undefined) {
        return GENERAL_QUESTIONS;
    }
    return [
        `How hard is ${mountainName}?`,
        `Do I need a permit for ${mountainName}?`,
        `What are the hazards on ${mountainName}?`,
        `Is there water on ${mountainName}?`,
    ];
}
