import { detectEmergency, getSuggestedQuestions, mountains } from '@puncak/core';
import type { ChatTurn } from '@puncak/core';
import { retrievePassages } from '../../api/src/chat/retrieval';
import { fakeLanguageModel } from './fakeLanguageModel';

function generateAnswer(...questions: string[]) {
    const turns = questions.map((text): ChatTurn => ({ role: 'user', text }));
    const { signal } = new AbortController();
    return fakeLanguageModel.generateAnswer({
        instructions: '',
        passages: retrievePassages(turns),
        turns,
        signal,
    });
}

it('quotes the facts of the mountain in the question', async () => {
    const { answer } = await generateAnswer('How high is Rinjani?');

    expect(answer).toContain('3,726 m');
});

it('answers a second follow-up about the mountain of the first question', async () => {
    const { answer } = await generateAnswer(
        'How hard is Rinjani?',
        'and how cold is it?',
        'is there water there?',
    );

    expect(answer).toMatch(/^Rinjani · .*water/);
});

it('classifies an unrelated question after a hiking question as off_topic', async () => {
    const { intent } = await generateAnswer('How hard is Rinjani?', 'who won the world cup');

    expect(intent).toBe('off_topic');
});

it('gives every suggested question a hiking answer', async () => {
    const questions = [undefined, ...mountains.map(({ name }) => name)].flatMap(
        getSuggestedQuestions,
    );
    const unansweredQuestions: string[] = [];

    for (const question of questions) {
        if (detectEmergency(question) || (await generateAnswer(question)).intent !== 'hiking') {
            unansweredQuestions.push(question);
        }
    }

    expect(unansweredQuestions).toEqual([]);
});
