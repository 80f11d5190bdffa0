import { getMountain } from '../content';
import { isNight } from './isNight';

it.each([
    ['02:00', true],
    ['06:20', true],
    ['06:40', false],
    ['18:00', false],
    ['18:20', true],
])('at %s WITA on Rinjani in July returns %s', (time, expected) => {
    const timestamp = Date.parse(`2027-07-10T${time}:00+08:00`);

    expect(isNight(getMountain('rinjani'), timestamp)).toBe(expected);
});
