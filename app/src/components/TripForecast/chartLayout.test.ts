import { HOUR_MS } from '@puncak/core';
import { buildHour } from '@puncak/core/src/weather/test/builders';
import { buildBarPath, buildLinePath, getTimeTicks, getValueRange } from './chartLayout';

const WITA_OFFSET_MINUTES = 480;
const START_TIMESTAMP = Date.parse('2027-07-10T07:00:00+08:00');
const SCALE = {
    slotWidth: 10,
    getX: (timestamp: number) => ((timestamp - START_TIMESTAMP) / HOUR_MS) * 10,
    getY: (value: number) => 100 - value,
};

function buildHours(values: (number | null)[]) {
    return values.map((precipitationMm, index) =>
        buildHour({ timestamp: START_TIMESTAMP + index * HOUR_MS, precipitationMm }),
    );
}

describe('getTimeTicks', () => {
    it.each([
        [4, '07:00 08:00 09:00 10:00'],
        [10, '08:00 10:00 12:00 14:00 16:00'],
        [30, '12:00 18:00 Sun 06:00 12:00'],
        [96, 'Sun Mon Tue Wed'],
    ])('labels %i hours as "%s"', (hourCount, expected) => {
        const ticks = getTimeTicks(buildHours(Array(hourCount).fill(0)), WITA_OFFSET_MINUTES);

        expect(ticks.map(({ label }) => label).join(' ')).toBe(expected);
    });
});

describe('getValueRange', () => {
    it('rounds both bounds outward', () => {
        expect(getValueRange([-2.5, 7.1], 2)).toEqual({ min: -4, max: 8 });
    });

    it('spans one step for a constant value', () => {
        expect(getValueRange([4, 4], 2)).toEqual({ min: 4, max: 6 });
    });
});

describe('buildLinePath', () => {
    it('starts a new line after an unknown value', () => {
        expect(buildLinePath(buildHours([1, 2, null, 4]), 'precipitationMm', SCALE)).toBe(
            'M0.0 99.0h0L10.0 98.0M30.0 96.0h0',
        );
    });
});

describe('buildBarPath', () => {
    it('draws a bar only for a value above 0', () => {
        expect(buildBarPath(buildHours([0, 8, null]), 'precipitationMm', SCALE)).toBe(
            'M6.5 92h7V100h-7z',
        );
    });
});
