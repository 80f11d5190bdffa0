import words from '../../content/vocabulary/words.json';
import { createLazyGetter } from './createLazyGetter';
import { appendToGroup, createLexicon } from './matching/lexicon';
import {
    findPhrases,
    indexPhrases,
    isOverlapping,
    type PhraseGroup,
    type PhraseMatch,
} from './matching/phrases';
import { tokenize, type Language, type Token } from './matching/tokenize';
import {
    exceptionPhrases,
    listCueGroups,
    listSignGroups,
    listSubjectGroups,
    type Cue,
    type Sign,
    type Subject,
} from './vocabulary';

export interface MessageAnalysis {
    signs: PhraseMatch<Sign>[];
    cues: PhraseMatch<Cue>[];
    tokens: Token[];
}

function createLanguage(groups: PhraseGroup<unknown>[]): Language {
    const classNamesByWord = new Map<string, string[]>();
    for (const [className, members] of Object.entries(words.classes)) {
        members.split(' ').forEach((word) => appendToGroup(classNamesByWord, word, className));
    }
    const phraseWords = groups
        .flatMap(({ phrases }) => phrases)
        .join(' ')
        .split(/[ |]/);
    const knownWords = new Set([
        ...phraseWords,
        ...classNamesByWord.keys(),
        ...words.commonWords.split(' '),
    ]);
    return {
        lexicon: createLexicon(knownWords),
        classNamesByWord,
        fillers: new Set(words.fillers.split(' ')),
    };
}

const getSubjectGroups = createLazyGetter(listSubjectGroups);
/** Separate from the other indexes, because emergency detection does not need it. */
const getSubjectIndex = createLazyGetter(() => indexPhrases(getSubjectGroups()));

const getIndexes = createLazyGetter(() => {
    const signGroups = listSignGroups();
    const cueGroups = listCueGroups();
    const subjectGroups = getSubjectGroups();
    const exceptionGroup = { phrases: exceptionPhrases, meaning: null };
    return {
        language: createLanguage([...signGroups, ...cueGroups, ...subjectGroups, exceptionGroup]),
        signIndex: indexPhrases(signGroups),
        cueIndex: indexPhrases(cueGroups),
        exceptionIndex: indexPhrases([exceptionGroup]),
    };
});

/** Finds the vocabulary's phrases in `text`, less the signs and cues inside an exception. */
export function analyzeMessage(text: string): MessageAnalysis {
    const { language, signIndex, cueIndex, exceptionIndex } = getIndexes();
    const tokens = tokenize(language, text);
    const exceptions = findPhrases(exceptionIndex, tokens);
    const isLiteral = (match: PhraseMatch<unknown>) =>
        !exceptions.some((exception) => isOverlapping(exception, match));
    return {
        signs: findPhrases(signIndex, tokens).filter(isLiteral),
        cues: findPhrases(cueIndex, tokens).filter(isLiteral),
        tokens,
    };
}

export function findSubjects(tokens: Token[]): PhraseMatch<Subject>[] {
    return findPhrases(getSubjectIndex(), tokens);
}
