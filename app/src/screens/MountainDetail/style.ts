import { StyleSheet } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
    trailHeader: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    trailName: { flex: 1 },
    figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
    figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    months: { flexDirection: 'row', gap: 2 },
    month: {
        flex: 1,
        minHeight: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.thumbnail,
    },
    legend: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
