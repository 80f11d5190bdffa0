import { StyleSheet } from 'react-native';
import { GUTTER, radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
    // At large text sizes the label wraps, so that the title does not.
    clearButton: { maxWidth: 78, marginRight: spacing.xs, paddingVertical: 0 },
    centered: { textAlign: 'center' },
    welcome: { flexGrow: 1, gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
    introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
    logo: { width: 72, height: 72, marginBottom: spacing.xs, borderRadius: radii.bar },
    question: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    questionText: { flex: 1 },
});
