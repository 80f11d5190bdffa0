import { createStyleHook, radii, spacing, typography } from '../../theme';

// iOS misaligns the caret of a single-line input that has a line height.
const { fontFamily, fontSize } = typography.article;

export const useStyles = createStyleHook((colors) => ({
    field: { gap: spacing.sm },
    input: {
        fontFamily,
        fontSize,
        minHeight: 52,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
        color: colors.text,
    },
    multiline: { height: 124, textAlignVertical: 'top' },
    invalid: { borderColor: colors.danger },
    search: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    muted: { backgroundColor: colors.surfaceMuted },
    searchInput: {
        fontFamily,
        fontSize,
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}));
