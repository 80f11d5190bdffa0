import type { Checkpoint, Route } from '@puncak/core';
import {
    describeCheckpoint,
    estimatePlanningMinutes,
    formatDuration,
    getCheckpointMinutes,
    roundToFiveMinutes,
} from '@puncak/core';
import { View } from 'react-native';
import { ExportRouteButton } from '../../../components/ExportRouteButton/ExportRouteButton';
import { Icon } from '../../../components/Icon/Icon';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Text } from '../../../components/Text/Text';
import { TouchableRow } from '../../../components/Touchable/TouchableRow';
import { useStyles } from './style';

interface CheckpointRowProps {
    checkpoint: Checkpoint;
    minutes: number;
    isSelected: boolean;
    onPress: () => void;
}

function CheckpointRow({ checkpoint, minutes, isSelected, onPress }: CheckpointRowProps) {
    const styles = useStyles();

    return (
        <TouchableRow onPress={onPress} style={[styles.row, isSelected && styles.selectedRow]}>
            <Text weight="bold" style={styles.time}>
                {formatDuration(roundToFiveMinutes(minutes))}
            </Text>
            <View style={styles.track}>
                <View style={styles.connector} />
                <View style={[styles.node, checkpoint.kind === 'summit' && styles.summitNode]} />
            </View>
            <View style={styles.rowText}>
                <Text weight="medium">{checkpoint.name}</Text>
                <Text variant="secondary" color="textSecondary">
                    {describeCheckpoint(checkpoint)}
                </Text>
            </View>
            {checkpoint.hasWater && <Icon name="water" color="routeLine" />}
            {checkpoint.kind === 'camp' && <Icon name="tent" color="action" />}
            {checkpoint.kind === 'hazard' && <Icon name="alert" color="warning" />}
        </TouchableRow>
    );
}

interface CheckpointListProps {
    route: Route;
    selectedKm: number | undefined;
    onSelect: (distanceKm: number) => void;
}

export function CheckpointList({ route, selectedKm, onSelect }: CheckpointListProps) {
    const styles = useStyles();
    const checkpointMinutes = getCheckpointMinutes(route, estimatePlanningMinutes(route));

    return (
        <View style={styles.list}>
            <View style={styles.listSection}>
                <SectionHeader
                    title="Checkpoints"
                    variant="overline"
                    trailing={
                        <Text variant="caption" color="textSecondary">
                            Time from the start, with breaks
                        </Text>
                    }
                />
            </View>
            {route.checkpoints.map((checkpoint, index) => (
                <CheckpointRow
                    key={index}
                    checkpoint={checkpoint}
                    minutes={checkpointMinutes[index] ?? 0}
                    isSelected={checkpoint.distanceKm === selectedKm}
                    onPress={() => onSelect(checkpoint.distanceKm)}
                />
            ))}
            <View style={styles.listSection}>
                <Text variant="secondary" color="textSecondary">
                    Water sources can run dry. Ask at the basecamp before you start.
                </Text>
                <ExportRouteButton route={route} />
            </View>
        </View>
    );
}
