import { gearItems } from './catalog';
import { gearItemSchema, listSchemaIssues } from './test/schemas';

it.each(gearItems)('gear item $id matches the schema', (item) => {
    expect(listSchemaIssues(gearItemSchema, item)).toEqual([]);
});

it('marks twelve items as essential', () => {
    const essentialIds = gearItems.filter(({ essential }) => essential).map(({ id }) => id);

    expect(essentialIds).toEqual([
        'backpack',
        'hiking-boots',
        'rain-jacket',
        'insulated-jacket',
        'headlamp',
        'water-bottle',
        'trail-food',
        'first-aid-kit',
        'map-and-compass',
        'emergency-blanket',
        'whistle',
        'sun-protection',
    ]);
});
