import { getMountain } from '../content';
import { orientTrack } from './orientTrack';
import { buildSegment, buildSummitClimb, type Offset } from './test/gpxFixtures';
import type { TrackSegment } from './types';

const ASCENT: Offset[] = [
    [0, 0, 1000],
    [0, 1000, 1300],
    [0, 2000, 1600],
    [0, 3000, 1900],
];

function reverse<Item>(items: Item[]): Item[] {
    return [...items].reverse();
}

function summarizeSegment(segment: TrackSegment) {
    const { samples, isCut, isReversed } = orientTrack([segment], getMountain('rinjani'));
    const end = samples.at(-1)!;
    return {
        lengthM: Math.round(end.distanceM),
        endElevationM: end.elevationM,
        isCut,
        isReversed,
    };
}

function summarize(offsets: Offset[]) {
    return summarizeSegment(buildSegment(offsets));
}

describe('orientTrack', () => {
    const wholeAscent = { lengthM: 3000, endElevationM: 1900 };

    it('keeps an ascent', () => {
        expect(summarize(ASCENT)).toEqual({ ...wholeAscent, isCut: false, isReversed: false });
    });

    it('reverses a descent', () => {
        expect(summarize(reverse(ASCENT))).toEqual({
            ...wholeAscent,
            isCut: false,
            isReversed: true,
        });
    });

    it('reverses a track without elevation that starts at the summit', () => {
        const descent = reverse(buildSummitClimb()).map((point) => ({
            ...point,
            elevationM: null,
        }));

        expect(summarizeSegment(descent).isReversed).toBe(true);
    });

    it.each([
        ['a there-and-back', [...ASCENT, ...reverse(ASCENT)]],
        ['a recording that stops on the way down', [...ASCENT, ...reverse(ASCENT).slice(0, 3)]],
        ['a recording that starts on the way up', [...ASCENT.slice(1), ...reverse(ASCENT)]],
    ])('cuts %s to the ascent', (_, offsets) => {
        expect(summarize(offsets)).toEqual({ ...wholeAscent, isCut: true, isReversed: false });
    });

    it('cuts at the farthest point when the highest comes before it', () => {
        const outbound: Offset[] = [...ASCENT, [0, 4000, 1750]];

        expect(summarize([...outbound, ...reverse(outbound)])).toMatchObject({
            lengthM: 4000,
            endElevationM: 1750,
        });
    });

    it('cuts at the turning point of a trail that curls back toward its start', () => {
        const outbound: Offset[] = [...ASCENT, [300, 2600, 1850]];

        expect(summarize([...outbound, ...reverse(outbound)]).lengthM).toBe(3500);
    });

    it('keeps the top of a loop that reaches it after the farthest point', () => {
        expect(summarize([...ASCENT, [600, 2200, 2200], [0, 0, 1000]]).endElevationM).toBe(2200);
    });

    it('cuts and reverses a there-and-back that starts at the top', () => {
        expect(summarize([...reverse(ASCENT), ...ASCENT])).toEqual({
            ...wholeAscent,
            isCut: true,
            isReversed: true,
        });
    });

    it('cuts a recording of many laps at the end of the first ascent', () => {
        const laps = Array<Offset[]>(1000).fill([...ASCENT, ...reverse(ASCENT)]);

        expect(summarize(laps.flat())).toMatchObject(wholeAscent);
    });

    it('skips a point that was recorded without a position', () => {
        const segment = [{ lat: 0, lon: 0, elevationM: null }, ...buildSegment(ASCENT)];

        expect(summarizeSegment(segment)).toMatchObject(wholeAscent);
    });

    it('keeps a traverse that ends below its start', () => {
        expect(summarize([...ASCENT, [0, 6000, 800]])).toEqual({
            lengthM: 6000,
            endElevationM: 800,
            isCut: false,
            isReversed: false,
        });
    });
});
