import type { Route } from '@puncak/core';
import { formatKilometers } from '@puncak/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { ElevationProfile } from '../../components/ElevationProfile/ElevationProfile';
import { PlanningTimeHint } from '../../components/StatRow/PlanningTimeHint';
import { RouteStats } from '../../components/StatRow/RouteStats';
import { StatRow } from '../../components/StatRow/StatRow';
import { StaticRouteMap } from '../../components/SvgRouteMap/StaticRouteMap';
import { Text } from '../../components/Text/Text';
import { useStyles } from './style';

interface RoutePreviewProps {
    route: Route;
    /** Null until the hiker has entered the gain of a file without elevation. */
    gainM: number | null;
}

/** Memoized, so that typing a name does not redraw the line. */
export const RoutePreview = memo(function RoutePreview({ route, gainM }: RoutePreviewProps) {
    const styles = useStyles();

    return (
        <Card isFlush>
            <StaticRouteMap route={route} style={styles.map} />
            <View style={styles.figures}>
                {gainM === null ? (
                    <StatRow
                        stats={[
                            { label: 'One way', value: formatKilometers(route.distanceKm) },
                            { label: 'Est. time up', value: '–' },
                            { label: 'Gain', value: '–' },
                        ]}
                    />
                ) : (
                    <>
                        <RouteStats route={{ ...route, gainM }} />
                        <PlanningTimeHint route={{ ...route, gainM }} />
                    </>
                )}
                <ElevationProfile route={route} />
                {route.track?.credit && (
                    <Text variant="caption" weight="regular" color="textSecondary">
                        {`Track: ${route.track.credit}`}
                    </Text>
                )}
            </View>
        </Card>
    );
});
