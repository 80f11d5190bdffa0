import { createStyleHook, radii, spacing, TOUCH_TARGET } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    question: { gap: spacing.sm, padding: spacing.md, paddingLeft: spacing.lg },
    questionRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    questionText: { flex: 1 },
    history: { gap: spacing.md, marginTop: spacing.sm },
    conditions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    condition: {
        minHeight: TOUCH_TARGET,
        maxWidth: '100%',
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    // Minimum widths align two columns, and still let large text wrap to one.
    leftCondition: { minWidth: '41%' },
    rightCondition: { minWidth: '56%' },
    selectedCondition: { backgroundColor: colors.action },
    conditionLabel: { flexShrink: 1 },
    progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
