import { buildEmergencyMessage } from './emergencyMessage';
import type { EmergencyDetails } from './emergencyMessage';
import { buildFix, getRoute } from './test/builders';

const ROUTE = getRoute('rinjani-sembalun');
const NEAREST = {
    route: ROUTE,
    checkpoint: { ...ROUTE.checkpoints[0]!, name: 'Pos 3' },
    distanceM: 200,
    isOnRoute: true,
};

function buildMessage(overrides: Partial<EmergencyDetails>): string {
    return buildEmergencyMessage({
        fix: buildFix(),
        nearest: null,
        plannedRoute: null,
        departureDate: null,
        ...overrides,
    });
}

describe('buildEmergencyMessage', () => {
    it('gives the position, its time at the mountain and the nearest checkpoint', () => {
        expect(buildMessage({ nearest: NEAREST, plannedRoute: ROUTE }).split('\n')).toEqual([
            'SOS. I need help on a hike. Call search and rescue (Basarnas) on 115.',
            'Position: -8.41123, 116.45789 (within 8 m)',
            'Taken at 09:41 WITA, Sat 10 Jul',
            'About 200 m from Pos 3',
            'Nearest route: Rinjani, Via Sembalun',
        ]);
    });

    it('writes coordinates with full stops and an ASCII minus in the Indonesian locale', () => {
        const indonesianFormat = new Intl.NumberFormat('id-ID', { maximumFractionDigits: 5 });
        const toLocaleString = jest
            .spyOn(Number.prototype, 'toLocaleString')
            .mockImplementation(function (this: number) {
                return indonesianFormat.format(this);
            });

        const message = buildMessage({});
        toLocaleString.mockRestore();

        expect(message).toContain('-8.41123, 116.45789');
    });

    it('uses only ASCII characters', () => {
        expect(buildMessage({ nearest: NEAREST })).toMatch(/^[\n -~]+$/);
    });

    it('omits an unknown accuracy', () => {
        expect(buildMessage({ fix: buildFix({ accuracyM: null }) })).toContain('116.45789\n');
    });

    it('gives the planned route and date without a fix', () => {
        const message = buildMessage({
            fix: null,
            plannedRoute: ROUTE,
            departureDate: '2027-07-10',
        });

        expect(message.split('\n').slice(1)).toEqual([
            'My phone has no position.',
            'Planned route: Rinjani, Via Sembalun, from Sat 10 Jul',
        ]);
    });

    it('gives the route last viewed when there is no trip and no checkpoint', () => {
        expect(buildMessage({ plannedRoute: ROUTE })).toContain('Last route viewed: Rinjani');
    });

    it('omits the route last viewed when the fix is near a checkpoint', () => {
        const message = buildMessage({ nearest: NEAREST, plannedRoute: getRoute('prau-dieng') });

        expect(message).not.toContain('Prau');
    });
});
