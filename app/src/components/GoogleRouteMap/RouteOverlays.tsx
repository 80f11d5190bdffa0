import type { MapPinRole, Route } from '@puncak/core';
import { getMapPins, getRouteLines, routes } from '@puncak/core';
import { Fragment, memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import type { ColorName } from '../../theme';
import { useColors } from '../../theme';
import { OTHER_ROUTE_WIDTH, ROUTE_CASING_WIDTH, ROUTE_LINE_WIDTH } from '../RouteMap/layout';
import type { RouteMapProps } from '../RouteMap/types';
import { toLatLng, toLatLngs } from './conversions';

/** Enough children for any bundled route; the extra pin is a summit that is off the route. */
const PIN_SLOT_COUNT = Math.max(...routes.map(({ checkpoints }) => checkpoints.length)) + 1;
const OTHER_LINE_SLOT_COUNT = Math.max(
    ...routes.map(
        (route) =>
            routes
                .filter(({ mountainId }) => mountainId === route.mountainId)
                .flatMap(getRouteLines).length,
    ),
);

/** Android uses only the hue of a pin's color, so these differ in hue. */
const PIN_COLORS: Record<MapPinRole, ColorName> = {
    trailhead: 'fill',
    checkpoint: 'routeLine',
    end: 'routeCasing',
    summit: 'accent',
};

/** Google Maps measures dashes in meters on iOS and in device pixels on Android. */
function getDashPattern({ distanceKm }: Route): number[] {
    const unit = Platform.OS === 'ios' ? distanceKm * 2 : PixelRatio.get();
    return [14 * unit, 7 * unit];
}

function padWith<Item>(items: Item[], length: number, filler: Item): Item[] {
    return Array.from(
        { length: Math.max(length, items.length) },
        (_, index) => items[index] ?? filler,
    );
}

/** Index keys make a route change update the native overlays instead of replacing them. */
export const RouteOverlays = memo(function RouteOverlays({
    route,
    otherRoutes,
}: Pick<RouteMapProps, 'route' | 'otherRoutes'>) {
    const colors = useColors();
    const pins = getMapPins(route);
    const otherLines = otherRoutes.flatMap(getRouteLines);
    const overviewDashes = getDashPattern(route);
    const lineDashPattern = route.track ? undefined : overviewDashes;

    return (
        <>
            {padWith(otherLines, OTHER_LINE_SLOT_COUNT, route.path).map((line, index) => (
                // iOS keeps its old path when given no coordinates, so a spare line is transparent.
                <Polyline
                    key={index}
                    coordinates={toLatLngs(line)}
                    strokeColor={index < otherLines.length ? colors.outline : 'transparent'}
                    strokeWidth={OTHER_ROUTE_WIDTH}
                    lineCap="butt"
                    lineDashPattern={overviewDashes}
                    zIndex={1}
                />
            ))}
            {getRouteLines(route)
                .map(toLatLngs)
                .map((coordinates, index) => (
                    <Fragment key={index}>
                        <Polyline
                            coordinates={coordinates}
                            strokeColor={colors.routeCasing}
                            strokeWidth={ROUTE_CASING_WIDTH}
                            lineCap="butt"
                            lineDashPattern={lineDashPattern}
                            zIndex={2}
                        />
                        <Polyline
                            coordinates={coordinates}
                            strokeColor={colors.routeLine}
                            strokeWidth={ROUTE_LINE_WIDTH}
                            lineCap="butt"
                            lineDashPattern={lineDashPattern}
                            zIndex={3}
                        />
                    </Fragment>
                ))}
            {padWith(pins, PIN_SLOT_COUNT, pins[0]).map(
                (pin, index) =>
                    pin && (
                        // A spare marker repeats the trailhead invisibly, so tapping it is harmless.
                        <Marker
                            key={index}
                            coordinate={toLatLng(pin)}
                            title={pin.name}
                            description={pin.details}
                            pinColor={colors[PIN_COLORS[pin.role]]}
                            opacity={index < pins.length ? 1 : 0}
                            tracksViewChanges={false}
                            zIndex={pin.role === 'checkpoint' ? 0 : 1}
                        />
                    ),
            )}
        </>
    );
});
