import type { Route } from '@puncak/core';

export function RouteActions(_props: { route: Route }) {
    return null;
}
