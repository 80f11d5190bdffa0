import type { ContentLink } from '../content';

/** A link below these points is kept only when it has half the points of the best link. */
const MIN_POINTS = 2;
const MAX_RESULT_COUNT = 5;

export interface ScoredLink {
    link: ContentLink;
    points: number;
}

export interface Evidence extends ScoredLink {
    /** Of a link's evidence with the same `source`, only the best counts. */
    source: string;
}

export function getLinkKey({ type, id }: ContentLink): string {
    return `${type}:${id}`;
}

export function compareByPoints(left: { points: number }, right: { points: number }): number {
    return right.points - left.points;
}

/** Sums the evidence for each link and sorts the links, best first. */
export function rankLinks(evidence: Evidence[]): ScoredLink[] {
    const scoredLinks = new Map<string, ScoredLink>();
    const countedSources = new Set<string>();
    for (const { link, points, source } of [...evidence].sort(compareByPoints)) {
        const linkKey = getLinkKey(link);
        const sourceKey = `${linkKey}:${source}`;
        if (!countedSources.has(sourceKey)) {
            countedSources.add(sourceKey);
            scoredLinks.set(linkKey, {
                link,
                points: points + (scoredLinks.get(linkKey)?.points ?? 0),
            });
        }
    }
    return [...scoredLinks.values()].sort(compareByPoints);
}

export function getBestPoints(rankedLinks: ScoredLink[]): number {
    return rankedLinks[0]?.points ?? 0;
}

export function selectBestLinks(rankedLinks: ScoredLink[]): ScoredLink[] {
    const minPoints = Math.min(MIN_POINTS, getBestPoints(rankedLinks) / 2);
    return rankedLinks.filter(({ points }) => points >= minPoints).slice(0, MAX_RESULT_COUNT);
}
