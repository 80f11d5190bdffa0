import type { ContentLink } from '../content';
import { analyzeMessage, type MessageAnalysis } from './analyzeMessage';
import { isEmergency } from './detectEmergency';
import type { Severity, Subject } from './vocabulary';

const SUBJECT_POINTS: Record<Subject['strength'], number> = { name: 10, strong: 6, weak: 2 };
const SPECIFIC_SIGN_POINTS: Record<Severity, number> = { critical: 10, serious: 6, mild: 2 };
const GENERAL_SIGN_POINTS: Record<Severity, number> = { critical: 5, serious: 1, mild: 0 };
/** Shared by all general signs, so that together they count once and cannot outrank a cause. */
const GENERAL_SIGN_POSITION = -1;
/** A link with less than this fraction of the best link's points is noise. */
const MIN_FRACTION_OF_BEST = 0.2;
const MAX_RESULT_COUNT = 5;

const FIRST_AID_LINK: ContentLink = { type: 'topic', id: 'first-aid' };
const GENERAL_HIKING_LINKS: ContentLink[] = [
    { type: 'topic', id: 'packing' },
    { type: 'topic', id: 'training' },
];

interface ScoredLink {
    link: ContentLink;
    points: number;
}

interface Evidence extends ScoredLink {
    /** The token index at which the phrase ends. */
    position: number;
}

function listSubjectEvidence(subjects: MessageAnalysis['subjects']): Evidence[] {
    return subjects.map(({ meaning: { link, strength }, endIndex }) => ({
        link,
        points: SUBJECT_POINTS[strength],
        position: endIndex,
    }));
}

function listSignEvidence(signs: MessageAnalysis['signs']): Evidence[] {
    return signs.map(({ meaning: { topicId, isSpecific, severity }, endIndex }) => ({
        link: { type: 'topic', id: topicId },
        points: (isSpecific ? SPECIFIC_SIGN_POINTS : GENERAL_SIGN_POINTS)[severity],
        position: isSpecific ? endIndex : GENERAL_SIGN_POSITION,
    }));
}

/** Sums the points of each link. Of the phrases that end at one position, the best counts. */
function rankLinks(evidence: Evidence[]): ScoredLink[] {
    const scoredLinks = new Map<string, ScoredLink>();
    const countedPositions = new Set<string>();
    for (const { link, points, position } of [...evidence].sort(compareByPoints)) {
        const linkKey = `${link.type}:${link.id}`;
        const positionKey = `${linkKey}:${position}`;
        if (!countedPositions.has(positionKey)) {
            countedPositions.add(positionKey);
            scoredLinks.set(linkKey, {
                link,
                points: points + (scoredLinks.get(linkKey)?.points ?? 0),
            });
        }
    }
    return [...scoredLinks.values()].sort(compareByPoints);
}

function compareByPoints(left: ScoredLink, right: ScoredLink): number {
    return right.points - left.points;
}

/** Only topics that a sign points to, so that a rescue card never suggests gear or permits. */
function findRescueLinks({ signs, subjects }: MessageAnalysis): ContentLink[] {
    const topicIds = new Set([FIRST_AID_LINK.id, ...signs.map(({ meaning }) => meaning.topicId)]);
    return rankLinks([
        { link: FIRST_AID_LINK, points: 0, position: GENERAL_SIGN_POSITION },
        ...listSignEvidence(signs),
        ...listSubjectEvidence(subjects).filter(({ link }) => topicIds.has(link.id)),
    ]).map(({ link }) => link);
}

function findQuestionLinks({
    signs,
    subjects,
    cues,
    mentionsHiking,
}: MessageAnalysis): ContentLink[] {
    const isUnrelated = cues.some(({ meaning }) => meaning.name === 'unrelated');
    if (isUnrelated && !mentionsHiking) {
        return [];
    }
    const scoredLinks = rankLinks([
        ...listSubjectEvidence(subjects),
        ...listSignEvidence(signs.filter(({ meaning }) => meaning.severity !== 'mild')),
    ]);
    const [bestLink] = scoredLinks;
    if (!bestLink) {
        return mentionsHiking && !isUnrelated ? GENERAL_HIKING_LINKS : [];
    }
    return scoredLinks
        .filter(({ points }) => points >= bestLink.points * MIN_FRACTION_OF_BEST)
        .map(({ link }) => link);
}

/** Links that answer the message `text`, best first. Empty when it is not about hiking. */
export function searchContent(text: string): ContentLink[] {
    const analysis = analyzeMessage(text);
    const links = isEmergency(analysis) ? findRescueLinks(analysis) : findQuestionLinks(analysis);
    return links.slice(0, MAX_RESULT_COUNT);
}
