import type { RouteMapProps } from '@puncak/app/src/components/RouteMap/types';
import { SvgRouteMap } from '@puncak/app/src/components/SvgRouteMap/SvgRouteMap';
import { useEffect } from 'react';

/** Stands in for the Google map, which has no web build. */
export function PreviewMap({ onReady, ...props }: RouteMapProps) {
    useEffect(() => onReady?.(), [onReady]);

    return <SvgRouteMap {...props} />;
}
