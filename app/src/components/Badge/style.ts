import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
    badge: {
        minHeight: 26,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: 2,
        borderRadius: 13,
    },
    label: { flexShrink: 1 },
});
