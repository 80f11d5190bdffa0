import { createStyleHook, GUTTER, radii, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    modal: { margin: 0 },
    center: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
    bottom: { flex: 1, justifyContent: 'flex-end' },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    sheetHeader: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: GUTTER,
        paddingTop: spacing.xl,
        paddingBottom: spacing.md,
    },
    sheetTitle: { flex: 1 },
    sheetContent: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
    sheetFooter: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
    dialog: {
        maxHeight: '90%',
        gap: spacing.xl,
        padding: spacing.xl,
        borderRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    dialogContent: { gap: spacing.sm },
}));
