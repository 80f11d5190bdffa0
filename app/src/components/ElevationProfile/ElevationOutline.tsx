import type { Route } from '@puncak/core';

export function ElevationOutline(_props: { route: Route }) {
    return null;
}
