import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    item: { flexDirection: 'row', gap: spacing.sm },
    bullet: { paddingTop: 2 },
    text: { flex: 1 },
});
