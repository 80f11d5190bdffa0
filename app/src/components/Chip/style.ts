import { createStyleHook, GUTTER, radii, TOUCH_TARGET } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    chip: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 13,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.action },
    growing: { flexGrow: 1 },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
    row: { flexGrow: 1, gap: 6, paddingHorizontal: GUTTER },
}));
