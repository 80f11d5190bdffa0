const GENERAL_QUESTIONS = [
    'What should I pack?',
    'Best mountain for beginners?',
    'How much water should I carry?',
    'How do I avoid altitude sickness?',
];

/** `mountainName` is the mountain of the next trip, if there is one. */
export function getSuggestedQuestions(mountainName: string | undefined): string[] {
    if (mountainName === undefined) {
        return GENERAL_QUESTIONS;
    }
    return [
        `How hard is ${mountainName}?`,
        `What permit do I need for ${mountainName}?`,
        `What are the hazards on ${mountainName}?`,
        `What should I pack for ${mountainName}?`,
    ];
}
