import { searchContent } from '../core/src';
import {
    evaluateMessages,
    readLabelledMessages,
} from '../core/src/assistant/test/evaluateMessages';

const [filePath] = process.argv.slice(2);
if (!filePath) {
    console.error('Usage: npx tsx scripts/evaluateAssistant.ts <messages.jsonl>');
    process.exit(1);
}

const metrics = Object.entries(evaluateMessages(readLabelledMessages(filePath))).filter(
    ([, { totalCount }]) => totalCount > 0,
);

console.table(
    metrics.map(([metric, { rate, totalCount, misses }]) => ({
        metric,
        percent: Number((rate * 100).toFixed(1)),
        misses: misses.length,
        messages: totalCount,
    })),
);
for (const [metric, { misses }] of metrics) {
    for (const text of misses) {
        const linkIds = searchContent(text).map(({ id }) => id);
        console.log(`${metric}: ${JSON.stringify(text)} -> [${linkIds.join(', ')}]`);
    }
}
