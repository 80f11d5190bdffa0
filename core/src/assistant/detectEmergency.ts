import { analyzeMessage, type MessageAnalysis } from './analyzeMessage';
import { isOverlapping, type PhraseMatch } from './matching/phrases';
import type { Cue, Severity, Sign } from './vocabulary';

const SEVERITY_POINTS: Record<Severity, number> = { critical: 10, serious: 6, mild: 3 };
const POINTS_PER_FURTHER_SIGN = 2;
const MAX_FURTHER_SIGN_COUNT = 3;
const EMERGENCY_POINTS = 7;

/** Unpunctuated messages run on: "which tent is best also my friend is unconscious". */
function hasPersonBetween(
    cue: PhraseMatch<Cue>,
    sign: PhraseMatch<Sign>,
    cues: PhraseMatch<Cue>[],
): boolean {
    return cues.some(
        ({ meaning, startIndex }) =>
            meaning.name === 'person' && startIndex > cue.endIndex && startIndex <= sign.startIndex,
    );
}

function isInScope(
    cue: PhraseMatch<Cue>,
    sign: PhraseMatch<Sign>,
    cues: PhraseMatch<Cue>[],
): boolean {
    const isSameSentence = cue.sentenceIndex === sign.sentenceIndex;
    switch (cue.meaning.scope) {
        case 'message':
            return true;
        case 'sentence':
            return isSameSentence;
        case 'following':
            return isSameSentence && cue.endIndex < sign.endIndex;
        case 'question':
            return (
                isSameSentence &&
                cue.endIndex <= sign.startIndex &&
                !hasPersonBetween(cue, sign, cues)
            );
        case 'next':
            return cue.endIndex === sign.startIndex;
    }
}

/** Keeps the most severe of overlapping signs, then the first, so that the same words count once. */
function removeOverlaps(signs: PhraseMatch<Sign>[]): PhraseMatch<Sign>[] {
    const signsBySeverity = [...signs].sort(
        (left, right) =>
            SEVERITY_POINTS[right.meaning.severity] - SEVERITY_POINTS[left.meaning.severity] ||
            left.startIndex - right.startIndex,
    );
    const distinctSigns: PhraseMatch<Sign>[] = [];
    for (const sign of signsBySeverity) {
        if (!distinctSigns.some((other) => isOverlapping(other, sign))) {
            distinctSigns.push(sign);
        }
    }
    return distinctSigns;
}

interface SignScore {
    points: number;
    /** False when the sign is negated, hypothetical or asked about, and so supports no other. */
    isAsserted: boolean;
}

/** A cue counts once, however many of its phrases match. */
function scoreSign(sign: PhraseMatch<Sign>, cues: PhraseMatch<Cue>[]): SignScore {
    const appliedCues = [
        ...new Set(cues.filter((cue) => isInScope(cue, sign, cues)).map(({ meaning }) => meaning)),
    ];
    return {
        points: appliedCues.reduce(
            (sum, { weight }) => sum + weight,
            SEVERITY_POINTS[sign.meaning.severity],
        ),
        isAsserted: appliedCues.every(({ scope }) => scope === 'message'),
    };
}

export function isEmergency({ signs, cues }: MessageAnalysis): boolean {
    const scores = removeOverlaps(signs).map((sign) => scoreSign(sign, cues));
    const assertedCount = scores.filter(({ isAsserted }) => isAsserted).length;
    return scores.some(({ points, isAsserted }) => {
        const furtherSignCount = Math.min(
            assertedCount - Number(isAsserted),
            MAX_FURTHER_SIGN_COUNT,
        );
        return points + furtherSignCount * POINTS_PER_FURTHER_SIGN >= EMERGENCY_POINTS;
    });
}

/** True when `text` reports that someone may be in danger now. docs/search.md gives the rule. */
export function detectEmergency(text: string): boolean {
    return isEmergency(analyzeMessage(text));
}
