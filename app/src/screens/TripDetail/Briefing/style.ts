import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
    warnings: { gap: spacing.sm },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
