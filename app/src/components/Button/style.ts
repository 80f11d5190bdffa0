import { StyleSheet } from 'react-native';
import { radii, spacing, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        minWidth: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
    },
    compact: { minHeight: TOUCH_TARGET },
    text: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, gap: spacing.xs },
    label: { flexShrink: 1, textAlign: 'center' },
    withMessage: { gap: spacing.xs },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    cell: { flexGrow: 1, maxWidth: '100%' },
});
