import { createStyleHook, radii, spacing, TOUCH_TARGET } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    group: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
    option: {
        minWidth: 52,
        minHeight: TOUCH_TARGET,
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.card,
    },
    selected: { backgroundColor: colors.selection },
}));
