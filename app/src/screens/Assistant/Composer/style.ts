import {
    BAR_OVERLAP,
    createStyleHook,
    GUTTER,
    radii,
    spacing,
    TOUCH_TARGET,
    typography,
} from '../../../theme';

const { fontFamily, fontSize, lineHeight } = typography.body;
const INPUT_PADDING = (TOUCH_TARGET - lineHeight) / 2;
const MAX_VISIBLE_LINE_COUNT = 5;

export const useStyles = createStyleHook((colors) => ({
    composer: {
        gap: spacing.sm,
        paddingTop: spacing.sm,
        paddingHorizontal: GUTTER,
        paddingBottom: BAR_OVERLAP + spacing.md,
    },
    field: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        padding: spacing.xs,
        borderRadius: radii.imageCard,
        backgroundColor: colors.surface,
        boxShadow: `0 4px 16px ${colors.shadow}`,
    },
    input: {
        fontFamily,
        fontSize,
        lineHeight,
        flex: 1,
        minHeight: TOUCH_TARGET,
        maxHeight: MAX_VISIBLE_LINE_COUNT * lineHeight + 2 * INPUT_PADDING,
        paddingHorizontal: spacing.md,
        paddingVertical: INPUT_PADDING,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    counter: { textAlign: 'right' },
    suggestionScroller: { flexGrow: 0, marginHorizontal: -GUTTER },
    suggestionRow: { gap: spacing.sm, paddingHorizontal: GUTTER },
    suggestion: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.background },
}));
