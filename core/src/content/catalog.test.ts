import {
    gearItems,
    getGearItem,
    getMountain,
    getTopic,
    getTopicsRelatedToGear,
    isBundledLink,
    mountains,
    routes,
    topics,
} from './catalog';

describe('bundled content', () => {
    it.each([
        { name: 'mountains', records: mountains, expectedCount: 21 },
        { name: 'routes', records: routes, expectedCount: 41 },
        { name: 'gear items', records: gearItems, expectedCount: 24 },
        { name: 'topics', records: topics, expectedCount: 14 },
    ])('has $expectedCount $name with unique ids', ({ records, expectedCount }) => {
        const uniqueIds = new Set(records.map(({ id }) => id));

        expect([records.length, uniqueIds.size]).toEqual([expectedCount, expectedCount]);
    });
});

describe('getMountain', () => {
    it('returns the mountain with the id', () => {
        expect(getMountain('rinjani').elevationM).toBe(3726);
    });

    it('throws an error that names an unknown id', () => {
        expect(() => getMountain('everest')).toThrow(
            'mountainId "everest" is not in the bundled mountains',
        );
    });
});

describe('getGearItem', () => {
    it('throws an error that names an unknown id', () => {
        expect(() => getGearItem('ice-axe')).toThrow('itemId "ice-axe" is not in the bundled gear');
    });
});

describe('getTopic', () => {
    it('throws an error that names an unknown id', () => {
        expect(() => getTopic('skiing')).toThrow('topicId "skiing" is not in the bundled topics');
    });
});

describe('getTopicsRelatedToGear', () => {
    it('returns the topics that list the item', () => {
        expect(getTopicsRelatedToGear('dust-mask').map(({ id }) => id)).toEqual(['volcano-safety']);
    });

    it('returns a topic for every gear item', () => {
        expect(gearItems.filter(({ id }) => getTopicsRelatedToGear(id).length === 0)).toEqual([]);
    });
});

describe('isBundledLink', () => {
    it.each([
        { type: 'topic', id: 'hypothermia' },
        { type: 'mountain', id: 'prau' },
        { type: 'gear', id: 'whistle' },
    ])('accepts $type $id', (link) => {
        expect(isBundledLink(link)).toBe(true);
    });

    it('rejects an id that belongs to another type', () => {
        expect(isBundledLink({ type: 'topic', id: 'whistle' })).toBe(false);
    });

    it('rejects an unknown type', () => {
        expect(isBundledLink({ type: 'route', id: 'prau-dieng' })).toBe(false);
    });
});
