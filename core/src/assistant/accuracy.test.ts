import { join } from 'node:path';
import { evaluateMessages, readLabelledMessages } from './test/evaluateMessages';

// The vocabulary was tuned on these messages, so they detect regressions and do not predict accuracy.
describe.each(['questions.jsonl', 'regressions.jsonl'])(
    'the model-labelled messages in %s',
    (fileName) => {
        const metrics = evaluateMessages(readLabelledMessages(join(__dirname, 'test', fileName)));

        it('have an emergency recall of at least 95%', () => {
            expect(metrics.recall.rate).toBeGreaterThanOrEqual(0.95);
        });

        it('have a false alarm rate of at most 5%', () => {
            expect(metrics.falseAlarms.rate).toBeLessThanOrEqual(0.05);
        });

        it('have an expected link in the top 3 for at least 90% of hiking questions', () => {
            expect(metrics.topThree.rate).toBeGreaterThanOrEqual(0.9);
        });
    },
);
