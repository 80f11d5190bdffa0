import { searchContent } from '@puncak/core';
import type { LanguageModel } from '../../api/src/language-model/language-model';

/** Answers by quoting the retrieved passages. */
export const fakeLanguageModel: LanguageModel = {
    async generateAnswer({ passages, turns }) {
        const [passage] = passages;
        if (!passage || searchContent(turns.at(-1)?.text ?? '').length === 0) {
            return { intent: 'off_topic', answer: '', links: [] };
        }
        return { intent: 'hiking', answer: passage.text, links: passages.map(({ link }) => link) };
    },
};
