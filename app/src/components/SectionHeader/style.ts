import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
    // As high as a text button, with negative margins, so spacing is equal with and without one.
    header: {
        minHeight: TOUCH_TARGET,
        marginTop: -spacing.xs,
        marginBottom: -spacing.md,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
    title: { flexShrink: 1 },
});
