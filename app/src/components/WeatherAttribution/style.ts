import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        // The links' touch targets reach into the card's gap and padding.
        marginVertical: -spacing.md,
    },
    link: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    label: { textDecorationLine: 'underline' },
    error: { width: '100%', marginBottom: spacing.md },
});
