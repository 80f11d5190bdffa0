import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    /** A text button's touch target already provides the card's padding. */
    textOnly: { marginVertical: -spacing.sm },
});
