import { createStyleHook, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    // The first divider of each wrapped line is shifted out of the clipped area.
    clip: { overflow: 'hidden' },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginLeft: -spacing.md - 1 },
    stat: {
        flexGrow: 1,
        maxWidth: '100%',
        paddingLeft: spacing.md,
        borderLeftWidth: 1,
        borderLeftColor: colors.divider,
    },
    value: { minHeight: 24, justifyContent: 'center' },
}));
