import type { Bounds, Coordinate, LatLon } from '@puncak/core';
import type { LatLng, Region } from 'react-native-maps';

/** About 300 m; keeps a very short route from zooming past the terrain tiles. */
const MIN_SPAN_DEGREES = 0.003;

export function toLatLng({ lat, lon }: Coordinate): LatLng {
    return { latitude: lat, longitude: lon };
}

export function toLatLngs(line: LatLon[]): LatLng[] {
    return line.map(([latitude, longitude]) => ({ latitude, longitude }));
}

export function toRegion({ center, latSpan, lonSpan }: Bounds): Region {
    return {
        ...toLatLng(center),
        latitudeDelta: Math.max(latSpan, MIN_SPAN_DEGREES),
        longitudeDelta: Math.max(lonSpan, MIN_SPAN_DEGREES),
    };
}

/** The south-west and north-east corners. */
export function getRegionCorners(region: Region): LatLng[] {
    return [-0.5, 0.5].map((offset) => ({
        latitude: region.latitude + offset * region.latitudeDelta,
        longitude: region.longitude + offset * region.longitudeDelta,
    }));
}
