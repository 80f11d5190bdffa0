import MiniSearch from 'minisearch';
import glossary from '../../../content/vocabulary/glossary.json';
import { findMountain } from '../../content';
import { createLazyGetter } from '../createLazyGetter';
import { listBaseForms } from '../matching/lexicon';
import { compareByPoints, getBestPoints, getLinkKey } from '../rankLinks';
import { scoreContent } from '../searchContent';
import { isStopWord, splitWords } from '../splitWords';
import { listGuidePassages } from './guidePassages';
import { listMountainPassages } from './mountainPassages';
import type { Passage } from './types';

/** Points of the passages of the best link. The best text match adds 1. */
const BEST_LINK_POINTS = 1.5;
/** Lowers each further passage of a link, so that a question with two subjects gets both. */
const REPEATED_LINK_FACTOR = 0.8;
/** Bounds the time that a long message takes. */
const MAX_WORD_COUNT = 32;

function listIndexTerms(word: string): string[] {
    // A mountain's name selects its link; it says nothing about which of its passages fits.
    return isStopWord(word) || findMountain(word) ? [] : [...new Set(listBaseForms(word))];
}

const getPassageIndex = createLazyGetter(() => {
    const passages = [...listGuidePassages(), ...listMountainPassages()];
    const index = new MiniSearch({
        fields: ['heading', 'text'],
        tokenize: splitWords,
        processTerm: listIndexTerms,
        searchOptions: { boost: { heading: 2 } },
    });
    index.addAll(passages.map(({ heading, text }, id) => ({ id, heading, text })));
    return { passages, index };
});

/** Adds the content's own words for the Indonesian words and synonyms in `text`. */
function expandQuery(text: string): string {
    const words = splitWords(text);
    const forms = new Set(words.flatMap(listBaseForms));
    const contentWords = Object.entries(glossary)
        .filter(([, synonyms]) => synonyms.split(' ').some((synonym) => forms.has(synonym)))
        .map(([contentWord]) => contentWord);
    const keywords = new Set([...contentWords, ...words.filter((word) => !isStopWord(word))]);
    return [...keywords].slice(0, MAX_WORD_COUNT).join(' ');
}

function scorePassages(text: string): { passage: Passage; points: number }[] {
    const { passages, index } = getPassageIndex();
    const results = index.search(expandQuery(text));
    const bestScore = results[0]?.score ?? 1;
    const textPoints = new Map(results.map(({ id, score }) => [id, score / bestScore]));
    const links = scoreContent(text);
    const linkScale = BEST_LINK_POINTS / getBestPoints(links);
    const linkPoints = new Map(
        links.map(({ link, points }) => [getLinkKey(link), points * linkScale]),
    );

    return passages.flatMap((passage, id) => {
        const passageLinkPoints = linkPoints.get(getLinkKey(passage.link)) ?? 0;
        const points = passageLinkPoints + (textPoints.get(id) ?? 0);
        // Facts of a mountain that the question is not about would mislead the model.
        const isOtherMountain = passage.link.type === 'mountain' && passageLinkPoints === 0;
        return points > 0 && !isOtherMountain ? [{ passage, points }] : [];
    });
}

/** At most `limit` passages for the question `text`, best first. Builds a full-text index. */
export function findPassages(text: string, limit: number): Passage[] {
    const countsByLink = new Map<string, number>();
    return scorePassages(text)
        .sort(compareByPoints)
        .map(({ passage, points }) => {
            const linkKey = getLinkKey(passage.link);
            const previousCount = countsByLink.get(linkKey) ?? 0;
            countsByLink.set(linkKey, previousCount + 1);
            return { passage, points: points * REPEATED_LINK_FACTOR ** previousCount };
        })
        .sort(compareByPoints)
        .slice(0, limit)
        .map(({ passage }) => passage);
}
