import { createStyleHook, radii, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    row: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
    segment: {
        flex: 1,
        height: 7,
        overflow: 'hidden',
        borderRadius: radii.pill,
        backgroundColor: colors.divider,
    },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.fill },
}));
