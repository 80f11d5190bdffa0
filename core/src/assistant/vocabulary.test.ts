import context from '../../content/vocabulary/context.json';
import subjects from '../../content/vocabulary/subjects.json';
import words from '../../content/vocabulary/words.json';
import { gearItems, mountains, topics } from '../content';
import { exceptionPhrases, listCueGroups, listSignGroups } from './vocabulary';

const NUMBER_CLASS_NAMES = ['$number', '$year', '$altitude'];

const subjectPhrases = Object.values(subjects)
    .flatMap((entries) => Object.values<Record<string, string[]>>(entries))
    .flatMap((entry) => Object.values(entry).flat());
const phrases = [
    ...[...listSignGroups(), ...listCueGroups()].flatMap((group) => group.phrases),
    ...exceptionPhrases,
    ...subjectPhrases,
];
const terms = [...new Set(phrases.flatMap((phrase) => phrase.split(/[ |]/)))];
const getIds = (items: { id: string }[]) => items.map(({ id }) => id).sort();

describe('vocabulary', () => {
    it('holds only lower-case words, class names, gaps and boundaries', () => {
        expect(terms.filter((term) => !/^(\$?[a-z]+|_|\.)$/.test(term))).toEqual([]);
    });

    it('has a gap only as a whole slot between two others', () => {
        expect(phrases.filter((phrase) => /^_|_$|\|_|_\|/.test(phrase))).toEqual([]);
    });

    it('defines every class that a phrase names', () => {
        const classNames = [...Object.keys(words.classes), ...NUMBER_CLASS_NAMES];

        expect(terms.filter((term) => term.startsWith('$') && !classNames.includes(term))).toEqual(
            [],
        );
    });

    it('has no filler in a phrase, where it could never match', () => {
        expect(words.fillers.split(' ').filter((filler) => terms.includes(filler))).toEqual([]);
    });

    it('gives every cue a supported scope', () => {
        const scopes = new Set(context.cues.map(({ scope }) => scope));

        expect([...scopes].sort()).toEqual([
            'following',
            'message',
            'next',
            'question',
            'sentence',
        ]);
    });

    it('points every sign to a bundled topic', () => {
        const topicIds = listSignGroups().map(({ meaning }) => meaning.topicId);

        expect(getIds(topics)).toEqual(expect.arrayContaining(topicIds));
    });

    it('has subject phrases for exactly the bundled topics', () => {
        expect(Object.keys(subjects.topic).sort()).toEqual(getIds(topics));
    });

    it('has subject phrases for exactly the bundled gear', () => {
        expect(Object.keys(subjects.gear).sort()).toEqual(getIds(gearItems));
    });

    it('keys mountain phrases by a bundled id, province or difficulty', () => {
        const keys = mountains.flatMap(({ id, province, difficulty }) => [
            id,
            province,
            difficulty,
        ]);

        expect(keys).toEqual(expect.arrayContaining(Object.keys(subjects.mountain)));
    });
});
