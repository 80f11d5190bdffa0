import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.card,
    },
    body: { flex: 1, gap: 2 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg, marginBottom: -spacing.sm },
});
