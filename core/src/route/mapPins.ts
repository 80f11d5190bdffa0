import { getMountain, type Checkpoint, type Coordinate, type Route } from '../content';
import { formatKilometers, formatMeters } from '../text';
import { measureDistanceM } from './distance';
import { calculateBounds, type Bounds } from './mapCamera';
import { toCoordinate } from './projection';

/** A summit farther than this from every checkpoint would shrink the route if kept in view. */
const MAX_FRAMED_SUMMIT_DISTANCE_M = 3000;

/** `end` is the last checkpoint of a route that does not finish on the summit. */
export type MapPinRole = 'trailhead' | 'checkpoint' | 'end' | 'summit';

export interface MapPin extends Coordinate {
    role: MapPinRole;
    name: string;
    elevationM: number | null;
    details: string;
}

/** "2,595 m · 9.8 km · Camp · Water". Unknown water is omitted, never shown as "No water". */
export function describeCheckpoint({ elevationM, distanceKm, kind, hasWater }: Checkpoint): string {
    return [
        elevationM !== null && formatMeters(elevationM),
        formatKilometers(distanceKm),
        kind === 'camp' && 'Camp',
        kind === 'hazard' && 'Hazard',
        hasWater === true && 'Water',
        hasWater === false && 'No water',
    ]
        .filter(Boolean)
        .join(' · ');
}

function getPinRole({ checkpoints }: Route, index: number): MapPinRole {
    if (index === 0) {
        return 'trailhead';
    }
    if (checkpoints[index]?.kind === 'summit') {
        return 'summit';
    }
    return index === checkpoints.length - 1 ? 'end' : 'checkpoint';
}

/** One pin per checkpoint, plus the mountain's summit when the route does not pass it. */
export function getMapPins(route: Route): MapPin[] {
    const pins = route.checkpoints.map((checkpoint, index): MapPin => {
        const { name, lat, lon, elevationM } = checkpoint;
        const details = describeCheckpoint(checkpoint);
        return { role: getPinRole(route, index), name, lat, lon, elevationM, details };
    });
    if (pins.some(({ role }) => role === 'summit')) {
        return pins;
    }
    const { name, lat, lon, elevationM } = getMountain(route.mountainId);
    const details = formatMeters(elevationM) + (route.reachesSummit ? '' : ' · Not on this route');
    return [...pins, { role: 'summit', name: `${name} summit`, lat, lon, elevationM, details }];
}

/** The area that the camera fits: the route's line and the pins near it. */
export function getRouteBounds(route: Route): Bounds {
    const nearbyPins = getMapPins(route).filter((pin) =>
        route.checkpoints.some(
            (checkpoint) => measureDistanceM(pin, checkpoint) <= MAX_FRAMED_SUMMIT_DISTANCE_M,
        ),
    );
    return calculateBounds([...route.path.map(toCoordinate), ...nearbyPins]);
}
