import type { NearestCheckpoint, PositionFix } from '@puncak/core';
import {
    describeCheckpointDistance,
    formatCoordinate,
    formatFixAge,
    formatMeters,
    formatRouteTitle,
    isFixOutdated,
} from '@puncak/core';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { useNow } from '../../hooks/useNow';
import { useStyles } from './style';

interface PositionReadoutProps {
    fix: PositionFix | null;
    nearest: NearestCheckpoint | null;
}

function describeFix(fix: PositionFix, now: number): string {
    const accuracy =
        fix.accuracyM === null ? 'Accuracy unknown' : `±${formatMeters(fix.accuracyM)}`;
    return `${accuracy} · ${formatFixAge(fix, now)}`;
}

export function PositionReadout({ fix, nearest }: PositionReadoutProps) {
    const styles = useStyles();
    const now = useNow();
    if (!fix) {
        return <SectionHeader variant="overline" title="Your position" />;
    }
    const isOutdated = isFixOutdated(fix, now);

    return (
        <View style={styles.readout}>
            <SectionHeader
                variant="overline"
                title={isOutdated ? 'Last known position' : 'Your position'}
                trailing={
                    <Text variant="secondary" color={isOutdated ? 'warning' : 'textSecondary'}>
                        {describeFix(fix, now)}
                    </Text>
                }
            />
            <Text selectable variant="heading">
                {formatCoordinate(fix)}
            </Text>
            {nearest && <Text weight="medium">{describeCheckpointDistance(nearest)}</Text>}
            {nearest && (
                <Text variant="secondary" color="textSecondary">
                    {formatRouteTitle(nearest.route)}
                </Text>
            )}
            {fix.altitudeM !== null && (
                <Text variant="secondary" color="textSecondary">
                    {`Altitude about ${formatMeters(fix.altitudeM)}`}
                </Text>
            )}
        </View>
    );
}
