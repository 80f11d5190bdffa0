import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { IconTile } from '../../components/IconTile/IconTile';
import { Text } from '../../components/Text/Text';
import { useStyles } from './style';

export function ImportProgress({ fileName, percent }: { fileName: string; percent: number }) {
    const styles = useStyles();
    const label = percent < 100 ? 'Reading the file' : 'Measuring the route';

    return (
        <>
            <Card>
                <View style={styles.progressHeader}>
                    <IconTile icon="map-marker-path" />
                    <View style={styles.progressLabel}>
                        <Text variant="label">{label}</Text>
                        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                            {fileName}
                        </Text>
                    </View>
                    <Text variant="label" color="action">{`${percent}%`}</Text>
                </View>
                <View
                    accessible
                    role="progressbar"
                    aria-label={label}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    style={styles.progressTrack}
                >
                    <View style={[styles.progressFill, { width: `${percent}%` }]} />
                </View>
            </Card>
            <Card isFlush aria-hidden>
                <View style={styles.mapSkeleton} />
                <View style={styles.statSkeletons}>
                    <View style={styles.statSkeleton} />
                    <View style={styles.statSkeleton} />
                    <View style={styles.statSkeleton} />
                </View>
            </Card>
        </>
    );
}
