import { createStyleHook, radii, spacing } from '../../theme';

const MAP_HEIGHT = 220;

export const useStyles = createStyleHook((colors) => ({
    progressHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    progressLabel: { flex: 1 },
    progressTrack: {
        height: 6,
        overflow: 'hidden',
        borderRadius: radii.pill,
        backgroundColor: colors.divider,
    },
    progressFill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.fill },
    mapSkeleton: { height: MAP_HEIGHT, backgroundColor: colors.surfaceMuted },
    statSkeletons: { flexDirection: 'row', gap: spacing.lg, padding: spacing.lg },
    statSkeleton: {
        flex: 1,
        height: 40,
        borderRadius: radii.thumbnail,
        backgroundColor: colors.surfaceMuted,
    },
    failure: { gap: 0, paddingTop: 0 },
    map: { height: MAP_HEIGHT, borderRadius: 0 },
    figures: { gap: spacing.md, padding: spacing.lg },
    checkpoint: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.md,
    },
    checkpointDistance: { minWidth: 58 },
    checkpointName: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
