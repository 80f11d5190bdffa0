import type { ProfilePoint } from '../content';
import { createProfileScale } from './profileScale';

const plot = { x: 10, y: 10, width: 200, height: 100 };

function scaleProfile(profile: ProfilePoint[]) {
    return profile.map(createProfileScale(profile, 4, plot));
}

describe('createProfileScale', () => {
    it('spreads a climb from the bottom left to the top right of the plot', () => {
        expect(
            scaleProfile([
                [0, 1000],
                [1, 1500],
                [4, 2000],
            ]),
        ).toEqual([
            { x: 10, y: 110 },
            { x: 60, y: 60 },
            { x: 210, y: 10 },
        ]);
    });

    it('draws a rise of 10 m over a tenth of the height', () => {
        expect(
            scaleProfile([
                [0, 1000],
                [4, 1010],
            ])[1]?.y,
        ).toBe(100);
    });
});
