import { routes } from '@puncak/core';
import { useIsFocused } from '@react-navigation/native';
import { memo, use, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import type { RouteMapProps } from '../../components/RouteMap/types';
import { SvgRouteMap } from '../../components/SvgRouteMap/SvgRouteMap';
import { Text } from '../../components/Text/Text';
import type { RouteMapComponent } from '../../providers/MapProvider';
import { MapProvider } from '../../providers/MapProvider';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/network/network.slice';
import { spacing } from '../../theme';
import { NOTICE_HEIGHT, useStyles } from './style';

/** A map that has never been online may never initialize. */
const READY_TIMEOUT_MS = 6000;

const FALLBACK_NOTICES = {
    offline: { icon: 'wifi-off', text: 'You’re offline. Showing the route only' },
    unavailable: {
        icon: 'layers-off-outline',
        text: 'Terrain unavailable. Showing the route only',
    },
} as const;

function FallbackMap({
    reason,
    ...props
}: RouteMapProps & { reason: keyof typeof FALLBACK_NOTICES }) {
    const styles = useStyles();
    const { icon, text } = FALLBACK_NOTICES[reason];
    const noticeTop = props.padding.top + spacing.sm;
    const padding = useMemo(
        () => ({ ...props.padding, top: noticeTop + NOTICE_HEIGHT }),
        [props.padding, noticeTop],
    );

    return (
        <>
            <SvgRouteMap {...props} padding={padding} />
            <View style={[styles.notice, { top: noticeTop }]}>
                <Icon name={icon} size={14} color="warning" />
                <Text variant="caption" color="warning" maxFontSizeMultiplier={1.2}>
                    {text}
                </Text>
            </View>
        </>
    );
}

function BaseMapWithTimeout({ BaseMap, ...props }: RouteMapProps & { BaseMap: RouteMapComponent }) {
    const [status, setStatus] = useState<'loading' | 'ready' | 'timeout'>('loading');

    useEffect(() => {
        if (status !== 'loading') {
            return undefined;
        }
        const timer = setTimeout(() => setStatus('timeout'), READY_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [status]);

    return status === 'timeout' ? (
        <FallbackMap {...props} reason="unavailable" />
    ) : (
        <BaseMap {...props} onReady={() => setStatus('ready')} />
    );
}

interface AdaptiveMapProps extends Pick<RouteMapProps, 'ref' | 'route' | 'position' | 'cursor'> {
    paddingTop: number;
    paddingBottom: number;
}

/** The base map when it is usable, otherwise the SVG map with a notice. */
export const AdaptiveMap = memo(function AdaptiveMap({
    paddingTop,
    paddingBottom,
    ...props
}: AdaptiveMapProps) {
    const BaseMap = use(MapProvider);
    const isOffline = useAppSelector(selectIsOffline);
    const isFocused = useIsFocused();
    const { id: routeId, mountainId } = props.route;
    const otherRoutes = useMemo(
        () => routes.filter((route) => route.mountainId === mountainId && route.id !== routeId),
        [mountainId, routeId],
    );
    const padding = useMemo(
        () => ({ top: paddingTop, bottom: paddingBottom }),
        [paddingTop, paddingBottom],
    );
    const mapProps = { ...props, otherRoutes, padding };

    if (isOffline || !BaseMap) {
        return <FallbackMap {...mapProps} reason={isOffline ? 'offline' : 'unavailable'} />;
    }
    // On Android, overlays removed while the map is detached reappear.
    return isFocused ? <BaseMapWithTimeout {...mapProps} BaseMap={BaseMap} /> : null;
});
