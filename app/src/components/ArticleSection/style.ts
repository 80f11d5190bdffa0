import { createStyleHook, radii, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    section: { gap: spacing.md, marginTop: spacing.md },
    outline: {
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.card,
        overflow: 'hidden',
    },
}));
