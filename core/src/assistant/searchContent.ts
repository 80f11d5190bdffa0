import type { ContentLink } from '../content';
import { analyzeMessage, findSubjects, type MessageAnalysis } from './analyzeMessage';
import { isEmergency } from './detectEmergency';
import {
    getBestPoints,
    rankLinks,
    selectBestLinks,
    type Evidence,
    type ScoredLink,
} from './rankLinks';
import { searchGuideText } from './searchGuideText';
import type { Severity, Strength } from './vocabulary';

const SUBJECT_POINTS: Record<Strength, number> = { name: 10, strong: 6, weak: 2, vague: 1 };
const SPECIFIC_SIGN_POINTS: Record<Severity, number> = { critical: 10, serious: 6, mild: 2 };
const GENERAL_SIGN_POINTS: Record<Severity, number> = { critical: 3, serious: 1, mild: 0 };
/** Makes one rare word of an article worth less than a weak phrase of the vocabulary. */
const POINTS_PER_RARITY = 0.3;

const FIRST_AID_TOPIC_ID = 'first-aid';
/** For a message that mentions hiking and no subject. */
const GENERAL_TOPIC_IDS = ['packing', 'training'];

function createDefaultLink(topicId: string): ScoredLink {
    return { link: { type: 'topic', id: topicId }, points: SUBJECT_POINTS.weak };
}

function listSubjectEvidence(tokens: MessageAnalysis['tokens']): Evidence[] {
    return findSubjects(tokens).map(({ meaning: { link, strength }, endIndex }) => ({
        link,
        points: SUBJECT_POINTS[strength],
        source: `word ${endIndex}`,
    }));
}

/** General signs share one source, so that together they cannot outrank a specific cause. */
function listSignEvidence(signs: MessageAnalysis['signs']): Evidence[] {
    return signs.map(({ meaning: { topicId, isSpecific, severity }, endIndex }) => ({
        link: { type: 'topic', id: topicId },
        points: (isSpecific ? SPECIFIC_SIGN_POINTS : GENERAL_SIGN_POINTS)[severity],
        source: isSpecific ? `word ${endIndex}` : 'general signs',
    }));
}

/** Only topics that a sign points to, so that a rescue card never suggests gear or permits. */
function findRescueLinks({ signs, tokens }: MessageAnalysis): ScoredLink[] {
    const topicIds = new Set([FIRST_AID_TOPIC_ID, ...signs.map(({ meaning }) => meaning.topicId)]);
    const links = selectBestLinks(
        rankLinks([
            ...listSignEvidence(signs),
            ...listSubjectEvidence(tokens).filter(({ link }) => topicIds.has(link.id)),
        ]),
    );
    const hasFirstAid = links.some(({ link }) => link.id === FIRST_AID_TOPIC_ID);
    return hasFirstAid ? links : [...links, createDefaultLink(FIRST_AID_TOPIC_ID)];
}

function findQuestionLinks({ signs, cues, tokens }: MessageAnalysis): ScoredLink[] {
    const phraseEvidence = [
        ...listSubjectEvidence(tokens),
        ...listSignEvidence(signs.filter(({ meaning }) => meaning.severity !== 'mild')),
    ];
    const phrasePoints = getBestPoints(rankLinks(phraseEvidence));
    const mentionsHiking = tokens.some(({ terms }) => terms.includes('$hike'));
    const hasUnrelatedCue = cues.some(({ meaning }) => meaning.name === 'unrelated');
    const minPhrasePoints = mentionsHiking ? SUBJECT_POINTS.weak : SUBJECT_POINTS.name;
    if (hasUnrelatedCue && phrasePoints < minPhrasePoints) {
        return [];
    }

    const { matches, hasUnknownWord } = searchGuideText(tokens);
    if (hasUnknownWord && !mentionsHiking && phrasePoints < SUBJECT_POINTS.weak) {
        return [];
    }

    const scoredLinks = rankLinks([
        ...phraseEvidence,
        ...matches.map(({ link, rarity }) => ({
            link,
            points: rarity * POINTS_PER_RARITY,
            source: 'text',
        })),
    ]);
    if (getBestPoints(scoredLinks) < SUBJECT_POINTS.vague) {
        return mentionsHiking ? GENERAL_TOPIC_IDS.map(createDefaultLink) : [];
    }
    return selectBestLinks(scoredLinks);
}

export function scoreContent(text: string): ScoredLink[] {
    const analysis = analyzeMessage(text);
    return isEmergency(analysis) ? findRescueLinks(analysis) : findQuestionLinks(analysis);
}

/** Links that answer the message `text`, best first. Empty when it is not about hiking. */
export function searchContent(text: string): ContentLink[] {
    return scoreContent(text).map(({ link }) => link);
}
