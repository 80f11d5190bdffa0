import MiniSearch from 'minisearch';
import { getMountain, mountains, routes, type Mountain } from '../content';
import { createLazyGetter } from './createLazyGetter';
import { splitWords } from './splitWords';

const getMountainIndex = createLazyGetter(() => {
    const index = new MiniSearch({ fields: ['name', 'province', 'routes'], tokenize: splitWords });
    index.addAll(
        mountains.map(({ id, name, province }) => ({
            id,
            name: `gunung mount mt ${name}`,
            province,
            routes: routes.filter((route) => route.mountainId === id).map((route) => route.name),
        })),
    );
    return index;
});

export function searchMountains(query: string): Mountain[] {
    if (query.trim() === '') {
        return mountains;
    }
    return getMountainIndex()
        .search(query, { prefix: true, fuzzy: 0.2, combineWith: 'AND', boost: { name: 3 } })
        .map(({ id }) => getMountain(id));
}
