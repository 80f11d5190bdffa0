import { buildChatHistory } from './history';
import { isValidMessageText } from './limits';
import { sanitizeLinks } from './links';
import { OFF_TOPIC_REPLY, buildEmergencyReply } from './standardReplies';
import { getSuggestedQuestions } from './suggestedQuestions';
import { buildChatMessage } from './test/buildChatMessage';

describe('isValidMessageText', () => {
    it.each([
        ['white space', ' \n', false],
        ['1 character', 'a', true],
        ['500 emoji', '🌋'.repeat(500), true],
        ['501 characters', 'a'.repeat(501), false],
    ])('checks %s', (_name, text, expected) => {
        expect(isValidMessageText(text)).toBe(expected);
    });
});

describe('buildChatHistory', () => {
    it('keeps the latest 10 messages, the question included', () => {
        const thread = Array.from({ length: 12 }, (_, index) =>
            buildChatMessage({ text: `${index}` }),
        );

        const texts = buildChatHistory(thread, 'next').map(({ text }) => text);

        expect(texts).toEqual(['3', '4', '5', '6', '7', '8', '9', '10', '11', 'next']);
    });

    it.each([{ status: 'failed' }, { status: 'pending' }, { isLocal: true }] as const)(
        'omits a message with %j',
        (overrides) => {
            expect(buildChatHistory([buildChatMessage(overrides)], 'next')).toEqual([
                { role: 'user', text: 'next' },
            ]);
        },
    );

    it('truncates a reply to 500 characters without splitting an emoji', () => {
        const reply = buildChatMessage({ role: 'assistant', text: `a${'🌋'.repeat(600)}` });

        expect(buildChatHistory([reply], 'next')[0]!.text).toBe(`a${'🌋'.repeat(499)}`);
    });
});

describe('sanitizeLinks', () => {
    const gede = { type: 'mountain', id: 'gede' };

    it('drops an unknown id or type', () => {
        const links = [{ ...gede, id: 'everest' }, { ...gede, type: 'url' }, gede];

        expect(sanitizeLinks(links)).toEqual([gede]);
    });

    it('drops a duplicate', () => {
        expect(sanitizeLinks([gede, { ...gede }])).toEqual([gede]);
    });

    it('keeps the first three', () => {
        const links = ['gede', 'prau', 'lawu', 'agung'].map((id) => ({ type: 'mountain', id }));

        expect(sanitizeLinks(links)).toEqual(links.slice(0, 3));
    });
});

describe('standard replies', () => {
    it.each([
        ['emergency', buildEmergencyReply('help').text],
        ['off-topic', OFF_TOPIC_REPLY.text],
    ])('the %s reply names 115 before 112', (_name, text) => {
        expect(text.match(/11\d/g)).toEqual(['115', '112']);
    });

    it('the emergency reply links topics only, closest first', () => {
        const { links } = buildEmergencyReply('my friend has hypothermia on Rinjani');

        expect(links[0]).toEqual({ type: 'topic', id: 'hypothermia' });
        expect(links.filter(({ type }) => type !== 'topic')).toEqual([]);
    });
});

describe('getSuggestedQuestions', () => {
    it('names the mountain of the next trip', () => {
        expect(getSuggestedQuestions('Rinjani')[0]).toBe('How hard is Rinjani?');
    });

    it('is general without a trip', () => {
        expect(getSuggestedQuestions(undefined)[0]).toBe('What are the essentials?');
    });
});
