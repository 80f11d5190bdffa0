import type { Route } from '@puncak/core';
import {
    estimateHikingMinutes,
    formatDuration,
    formatKilometers,
    formatMeters,
    getElevationProfile,
} from '@puncak/core';
import { View } from 'react-native';
import {
    DIFFICULTY_LABELS,
    DifficultyDots,
} from '../../../components/DifficultyDots/DifficultyDots';
import { Icon } from '../../../components/Icon/Icon';
import { IconButton } from '../../../components/IconButton/IconButton';
import { PlanningTimeHint } from '../../../components/StatRow/PlanningTimeHint';
import { OverlayText } from '../OverlayText';
import { useStyles } from './style';

interface RouteSummaryProps {
    route: Route;
    isExpanded: boolean;
    onToggle: () => void;
}

export function RouteSummary({ route, isExpanded, onToggle }: RouteSummaryProps) {
    const styles = useStyles();
    const isGainKnown = route.gainM > 0 || getElevationProfile(route).length > 0;

    return (
        <View>
            <View style={styles.headline}>
                <OverlayText color="textSecondary" style={styles.fill}>
                    {'Distance '}
                    <OverlayText variant="heading" style={styles.figure}>
                        {formatKilometers(route.distanceKm)}
                    </OverlayText>
                    {' · Est. time '}
                    <OverlayText variant="heading" style={styles.figure}>
                        {formatDuration(estimateHikingMinutes(route))}
                    </OverlayText>
                </OverlayText>
                <IconButton
                    icon={isExpanded ? 'chevron-down' : 'chevron-up'}
                    label={isExpanded ? 'Hide checkpoints' : 'Show checkpoints'}
                    variant="plain"
                    aria-expanded={isExpanded}
                    onPress={onToggle}
                    style={styles.toggle}
                />
            </View>
            <PlanningTimeHint route={route} />
            <View style={styles.facts}>
                <View style={styles.fact}>
                    <Icon name="arrow-top-right" size={16} color="action" />
                    <OverlayText variant="secondary" weight="medium">
                        {isGainKnown ? `${formatMeters(route.gainM)} gain` : 'Gain unknown'}
                    </OverlayText>
                </View>
                {route.difficulty && (
                    <View style={styles.fact}>
                        <DifficultyDots difficulty={route.difficulty} />
                        <OverlayText variant="secondary" color="textSecondary">
                            {DIFFICULTY_LABELS[route.difficulty]}
                        </OverlayText>
                    </View>
                )}
                <OverlayText variant="secondary" color="textSecondary">
                    One way, uphill
                </OverlayText>
            </View>
        </View>
    );
}
