import type { Checkpoint } from '@puncak/core';
import { formatKilometers, formatMeters } from '@puncak/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { Text } from '../../components/Text/Text';
import { useStyles } from './style';

export const CheckpointList = memo(function CheckpointList({
    checkpoints,
}: {
    checkpoints: Checkpoint[];
}) {
    const styles = useStyles();

    return (
        <>
            <SectionHeader title="Checkpoints" />
            <Card>
                {checkpoints.map(({ name, distanceKm, elevationM }) => (
                    <View key={name} accessible style={styles.checkpoint}>
                        <Text weight="bold" style={styles.checkpointDistance}>
                            {formatKilometers(distanceKm)}
                        </Text>
                        <Text style={styles.checkpointName}>{name}</Text>
                        {elevationM !== null && (
                            <Text variant="secondary" color="textSecondary">
                                {formatMeters(elevationM)}
                            </Text>
                        )}
                    </View>
                ))}
            </Card>
        </>
    );
});
