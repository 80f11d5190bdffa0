import { createStyleHook, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    days: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.sm,
        marginHorizontal: -spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.divider,
    },
    day: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    footnotes: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
}));
