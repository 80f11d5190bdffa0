import { createStyleHook, GUTTER, radii, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    screen: { flex: 1, backgroundColor: colors.surface },
    // Stops short of the bottom, so that overscrolling there reveals the colour of the sheet.
    backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '70%' },
    header: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
    content: { flexGrow: 1, gap: spacing.lg },
    sheet: {
        flexGrow: 1,
        gap: spacing.md,
        padding: GUTTER,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.surface,
    },
    purpose: { marginTop: spacing.xs },
    stats: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceMuted,
    },
}));
