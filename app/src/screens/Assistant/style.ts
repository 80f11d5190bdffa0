import { StyleSheet } from 'react-native';
import { GUTTER, radii, spacing, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
    // At large text sizes the label wraps, so that the title does not.
    clearButton: { width: 72, minHeight: TOUCH_TARGET, justifyContent: 'center' },
    centered: { textAlign: 'center' },
    welcome: { flexGrow: 1, gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
    introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
    logo: { width: 64, height: 64, borderRadius: radii.imageCard },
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
