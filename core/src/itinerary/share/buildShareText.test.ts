import { buildItinerary } from '../buildItinerary';
import { buildInput } from '../test/itineraryBuilders';
import type { ItineraryInput } from '../types';
import { buildShareText } from './buildShareText';

function buildText(input: ItineraryInput): string {
    return buildShareText(buildItinerary(input), input);
}

it('lists the route, the trailhead, each day, the return and the time to call 115', () => {
    expect(buildText(buildInput('rinjani-sembalun')).split('\n')).toEqual([
        'My hiking plan: Gunung Rinjani, West Nusa Tenggara',
        'Route: Via Sembalun',
        'Trailhead: Sembalun trailhead (-8.34006, 116.50095)',
        '3 days, 2 nights. Times are in WITA (UTC+8).',
        '',
        'Day 1: Sat 10 Jul, 08:00 leave Sembalun trailhead; 15:38 night at Plawangan Sembalun',
        'Day 2: Sun 11 Jul, 01:53 leave Plawangan Sembalun; 06:15 Puncak Rinjani; 10:01 night at Plawangan Sembalun',
        'Day 3: Mon 12 Jul, 08:00 leave Plawangan Sembalun; 13:44 back at Sembalun trailhead',
        '',
        'Expected return: Mon 12 Jul, 13:44 WITA',
        "Please call 115 if you have not heard from me by Mon 12 Jul, 16:44 WITA. That is Basarnas, Indonesia's search and rescue service.",
    ]);
});

it('dates the time to call 115 on the next day when it falls after midnight', () => {
    const input = buildInput('andong-sawit', { startMinutes: [18 * 60] });

    expect(buildText(input)).toContain('heard from me by Sun 11 Jul, 01:30 WIB');
});
