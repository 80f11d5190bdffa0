import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
    label: { flexShrink: 1 },
});
