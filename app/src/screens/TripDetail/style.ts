import { createStyleHook, radii, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    summary: { gap: spacing.md, padding: spacing.lg },
    strip: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        backgroundColor: colors.primary,
    },
    stripStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    stripConnector: {
        flexGrow: 1,
        height: 2,
        transformOrigin: 'left',
        backgroundColor: colors.fill,
    },
    steps: { gap: 0 },
    step: { flexDirection: 'row', gap: spacing.md },
    stepRail: { alignItems: 'center' },
    stepNode: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.surfaceMuted,
    },
    reachedNode: { backgroundColor: colors.action },
    stepConnector: {
        flex: 1,
        width: 2,
        marginVertical: spacing.xs,
        backgroundColor: colors.divider,
    },
    stepBody: { flex: 1, gap: spacing.md },
    stepSpacing: { paddingBottom: spacing.xl },
    stepHeading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    stepText: { flex: 1 },
}));
