import { createStyleHook, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    stat: { flexGrow: 1, maxWidth: '100%' },
    divided: { paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.divider },
    value: { minHeight: 24, justifyContent: 'center' },
}));
