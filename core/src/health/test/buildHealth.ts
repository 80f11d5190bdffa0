/** The answers of a healthy hiker with a certificate. */
export function buildHealth({ answers = {}, ...overrides } = {}) {
    return {
        answers: {
            chestPain: false,
            fainting: false,
            breathlessAtRest: false,
            recentIllness: false,
            adequateSleep: true,
            recentExercise: true,
            ...answers,
        },
        hasCertificate: true,
        conditions: [],
        notes: '',
        evaluatedAt: '2027-07-07T01:00:00.000Z',
        ...overrides,
    };
}
