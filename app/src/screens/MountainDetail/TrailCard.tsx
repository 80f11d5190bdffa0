import type { Route } from '@puncak/core';
import {
    estimateHikingMinutes,
    formatDuration,
    formatKilometers,
    formatMeters,
} from '@puncak/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { DIFFICULTY_LABELS, DifficultyDots } from '../../components/DifficultyDots/DifficultyDots';
import { ElevationOutline } from '../../components/ElevationProfile/ElevationOutline';
import type { IconName } from '../../components/Icon/Icon';
import { Icon } from '../../components/Icon/Icon';
import { Notice } from '../../components/Notice/Notice';
import { PlanningTimeHint } from '../../components/StatRow/PlanningTimeHint';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { RouteActions } from './RouteActions/RouteActions';
import { styles } from './style';

function TrailFigure({ icon, label, value }: { icon: IconName; label: string; value: string }) {
    return (
        <View accessible role="img" aria-label={`${label} ${value}`} style={styles.figure}>
            <Icon name={icon} size={18} color="action" />
            <Text weight="medium">{value}</Text>
        </View>
    );
}

export function TrailCard({ route }: { route: Route }) {
    const navigation = useNavigation();
    const startElevationM = route.checkpoints[0]?.elevationM ?? null;
    const startElevation = startElevationM === null ? '' : ` · ${formatMeters(startElevationM)}`;

    return (
        <Card>
            <Touchable
                accessibilityHint="Opens this trail on the map"
                onPress={() => navigation.navigate('RouteMap', { routeId: route.id })}
                style={styles.trailHeader}
            >
                <View style={styles.trailName}>
                    <Text variant="section">{route.name}</Text>
                    <Text variant="secondary" color="textSecondary">
                        {`From ${route.trailheadName}${startElevation}`}
                    </Text>
                </View>
                <ElevationOutline route={route} />
            </Touchable>
            <View style={styles.figures}>
                <TrailFigure
                    icon="map-marker-distance"
                    label="Distance"
                    value={formatKilometers(route.distanceKm)}
                />
                <TrailFigure
                    icon="clock-outline"
                    label="Estimated time"
                    value={formatDuration(estimateHikingMinutes(route))}
                />
                <TrailFigure
                    icon="arrow-top-right"
                    label="Gain"
                    value={formatMeters(route.gainM)}
                />
            </View>
            <View style={styles.figures}>
                {route.difficulty && (
                    <View style={styles.figure}>
                        <DifficultyDots difficulty={route.difficulty} />
                        <Text variant="secondary" color="textSecondary">
                            {DIFFICULTY_LABELS[route.difficulty]}
                        </Text>
                    </View>
                )}
                <PlanningTimeHint route={route} />
            </View>
            {route.note !== null && (
                <Text variant="secondary" color="textSecondary">
                    {route.note}
                </Text>
            )}
            <Notice icon="ticket-confirmation-outline" message={route.permitNote} />
            <RouteActions route={route} />
        </Card>
    );
}
