import { BAR_OVERLAP, createStyleHook, radii, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    bar: {
        flexDirection: 'row',
        marginTop: -BAR_OVERLAP,
        paddingHorizontal: spacing.xs,
        borderTopLeftRadius: radii.bar,
        borderTopRightRadius: radii.bar,
        backgroundColor: colors.primary,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
    pressed: { opacity: 0.7 },
    pill: {
        width: 54,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: 15,
    },
    activePill: { backgroundColor: colors.mintOverlay },
}));
