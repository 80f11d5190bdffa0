import { View } from 'react-native';
import { useStyles } from './style';

/** `bodyHeight` is the height of the content below the first row, so the layout does not shift. */
export function ForecastSkeleton({ bodyHeight }: { bodyHeight: number }) {
    const styles = useStyles();

    return (
        <View accessible role="progressbar" aria-label="Loading the forecast" style={styles.stack}>
            <View style={styles.row}>
                <View style={[styles.placeholder, styles.iconPlaceholder]} />
                <View style={styles.linePlaceholders}>
                    <View style={[styles.placeholder, styles.titlePlaceholder]} />
                    <View style={[styles.placeholder, styles.subtitlePlaceholder]} />
                </View>
            </View>
            <View style={[styles.placeholder, { height: bodyHeight }]} />
        </View>
    );
}
