import { topics } from './catalog';
import { countTopicWords, estimateReadingMinutes } from './readingTime';
import type { Topic, TopicSection } from './types';

function buildTopic(introduction: string, sections: TopicSection[] = []): Topic {
    return { ...topics[0]!, introduction, sections };
}

describe('countTopicWords', () => {
    it('counts the introduction, headings, paragraphs, list items and callouts', () => {
        const topic = buildTopic('one two', [
            {
                heading: 'three',
                body: 'four\n\nfive',
                list: { isOrdered: false, items: ['six', 'seven'] },
                callout: { title: 'eight', text: 'nine ten' },
            },
        ]);

        expect(countTopicWords(topic)).toBe(10);
    });

    it('counts nothing for an absent list or callout', () => {
        expect(countTopicWords(buildTopic('one', [{ heading: 'two', body: 'three' }]))).toBe(3);
    });
});

describe('estimateReadingMinutes', () => {
    it.each([
        { wordCount: 1, expectedMinutes: 1 },
        { wordCount: 640, expectedMinutes: 4 },
        { wordCount: 641, expectedMinutes: 5 },
    ])('returns $expectedMinutes for $wordCount words', ({ wordCount, expectedMinutes }) => {
        expect(estimateReadingMinutes(buildTopic('word '.repeat(wordCount)))).toBe(expectedMinutes);
    });
});
