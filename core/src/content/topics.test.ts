import { findGearItem, findTopic, topics } from './catalog';
import { countTopicWords } from './readingTime';
import { listSchemaIssues, topicSchema } from './test/schemas';

const DRUG_DOSE_PATTERN = /\d ?(mg|mcg|milligram|microgram|tablet|pill)/i;

describe.each(topics)('topic $id', (topic) => {
    it('matches the schema', () => {
        expect(listSchemaIssues(topicSchema, topic)).toEqual([]);
    });

    it('has 600 to 1,000 words', () => {
        const wordCount = countTopicWords(topic);

        expect(wordCount).toBeGreaterThanOrEqual(600);
        expect(wordCount).toBeLessThanOrEqual(1000);
    });

    it('relates only to other bundled topics', () => {
        const invalidIds = topic.relatedTopicIds.filter((id) => id === topic.id || !findTopic(id));

        expect(invalidIds).toEqual([]);
    });

    it('relates only to bundled gear', () => {
        expect(topic.relatedGearIds.filter((id) => !findGearItem(id))).toEqual([]);
    });

    it('gives no drug dose', () => {
        expect(JSON.stringify(topic)).not.toMatch(DRUG_DOSE_PATTERN);
    });
});

it.each(topics.filter(({ category }) => category === 'Health' || category === 'Safety'))(
    'topic $id has a callout with the rescue number',
    ({ sections }) => {
        const callouts = sections.flatMap(({ callout }) => callout ?? []);

        expect(JSON.stringify(callouts)).toContain('115');
    },
);

it('never gives 112 without 115 in the same section, because 112 is not national', () => {
    const sectionTexts = topics
        .flatMap(({ sections }) => sections)
        .map((section) => JSON.stringify(section));

    expect(sectionTexts.filter((text) => text.includes('112') && !text.includes('115'))).toEqual(
        [],
    );
});
