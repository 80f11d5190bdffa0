import type { Readiness } from '@puncak/core';
import { MIN_ESSENTIAL_COUNT } from '@puncak/core';
import { View } from 'react-native';
import type { BadgeProps } from '../Badge/Badge';
import { Badge } from '../Badge/Badge';
import { HEALTH_RESULTS } from './readinessLabels';
import { styles } from './style';

function getGearBadge({ gearPassed, essentialCount }: Readiness): BadgeProps {
    if (gearPassed) {
        return { label: 'Gear', tone: 'success', icon: 'check-bold' };
    }
    const label = `Gear ${essentialCount}/${MIN_ESSENTIAL_COUNT}`;
    return { label, tone: 'warning', icon: 'bag-personal' };
}

function getHealthBadge({ gearPassed, healthResult }: Readiness): BadgeProps {
    if (!gearPassed) {
        return { label: 'Health', tone: 'neutral', icon: 'lock' };
    }
    if (healthResult === 'none') {
        return { label: 'Health to do', tone: 'warning', icon: 'heart-pulse' };
    }
    const badge = HEALTH_RESULTS[healthResult];
    return { ...badge, label: `Health: ${badge.label}` };
}

/** The badges as words, since their icons and colours are not announced. */
export function describeReadiness(readiness: Readiness): string {
    return readiness.gearPassed
        ? `Gear passed, ${getHealthBadge(readiness).label}`
        : `${getGearBadge(readiness).label}, Health locked`;
}

export function ReadinessBadges({ readiness }: { readiness: Readiness }) {
    return (
        <View style={styles.badges}>
            <Badge {...getGearBadge(readiness)} />
            <Badge {...getHealthBadge(readiness)} />
        </View>
    );
}
