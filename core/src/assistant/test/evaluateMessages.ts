import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { detectEmergency } from '../detectEmergency';
import { searchContent } from '../searchContent';

const labelledMessageSchema = v.object({
    text: v.string(),
    intent: v.picklist(['emergency', 'hiking', 'off_topic']),
    expectedLinks: v.array(v.object({ type: v.string(), id: v.string() })),
});
type LabelledMessage = v.InferOutput<typeof labelledMessageSchema>;

export interface Metric {
    /** Between 0 and 1; NaN when `totalCount` is 0. */
    rate: number;
    totalCount: number;
    /** Texts of the messages with a wrong result. */
    misses: string[];
}

export function readLabelledMessages(filePath: string): LabelledMessage[] {
    return readFileSync(filePath, 'utf8')
        .split('\n')
        .flatMap((line, index) => {
            try {
                return line.trim() === '' ? [] : [v.parse(labelledMessageSchema, JSON.parse(line))];
            } catch (cause) {
                throw new Error(`line ${index + 1} of "${filePath}" is not a labelled message`, {
                    cause,
                });
            }
        });
}

function measureSuccessRate(
    messages: LabelledMessage[],
    isCorrect: (message: LabelledMessage) => boolean,
): Metric {
    const misses = messages.filter((message) => !isCorrect(message)).map(({ text }) => text);
    return { rate: 1 - misses.length / messages.length, totalCount: messages.length, misses };
}

function hasExpectedLink({ text, expectedLinks }: LabelledMessage, resultCount: number): boolean {
    return searchContent(text)
        .slice(0, resultCount)
        .some((link) => expectedLinks.some(({ type, id }) => type === link.type && id === link.id));
}

export function evaluateMessages(messages: LabelledMessage[]) {
    const filterByIntent = (...intents: LabelledMessage['intent'][]) =>
        messages.filter(({ intent }) => intents.includes(intent));
    const emergencies = filterByIntent('emergency');
    const specificity = measureSuccessRate(
        filterByIntent('hiking', 'off_topic'),
        ({ text }) => !detectEmergency(text),
    );
    return {
        recall: measureSuccessRate(emergencies, ({ text }) => detectEmergency(text)),
        falseAlarms: { ...specificity, rate: 1 - specificity.rate },
        topThree: measureSuccessRate(filterByIntent('hiking'), (message) =>
            hasExpectedLink(message, 3),
        ),
        offTopicEmpty: measureSuccessRate(
            filterByIntent('off_topic'),
            ({ text }) => searchContent(text).length === 0,
        ),
        rescueTopicFirst: measureSuccessRate(
            emergencies.filter(({ expectedLinks }) => expectedLinks.length > 0),
            (message) => hasExpectedLink(message, 1),
        ),
    };
}
