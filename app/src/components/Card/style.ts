import { createStyleHook, radii, RAISED_SHADOW, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    card: {
        backgroundColor: colors.surface,
        borderRadius: radii.card,
        boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    padded: { padding: spacing.lg, gap: spacing.md },
    flush: { overflow: 'hidden' },
    raised: { borderRadius: radii.imageCard, boxShadow: RAISED_SHADOW },
    divider: { height: 1, backgroundColor: colors.divider },
}));
