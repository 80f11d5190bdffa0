import { createStyleHook, radii, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    article: {
        paddingTop: spacing.xl,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    steps: { gap: spacing.md },
    step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    stepNumber: {
        minWidth: 26,
        minHeight: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.successBackground,
    },
    stepText: { flex: 1 },
}));
