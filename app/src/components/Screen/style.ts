import { BAR_OVERLAP, createStyleHook, GUTTER, radii, spacing, TOUCH_TARGET } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    frame: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: GUTTER },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: GUTTER,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
    centeredTitle: { flex: 1, textAlign: 'center' },
    headerAction: { minWidth: TOUCH_TARGET },
    tabTitle: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
    footer: {
        gap: spacing.sm,
        marginTop: -BAR_OVERLAP,
        paddingTop: spacing.md,
        paddingHorizontal: GUTTER,
        borderTopLeftRadius: radii.bar,
        borderTopRightRadius: radii.bar,
        backgroundColor: colors.surface,
        boxShadow: `0 -4px 16px ${colors.shadow}`,
    },
}));
