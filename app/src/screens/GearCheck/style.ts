import { StyleSheet } from 'react-native';
import { GUTTER, radii, spacing } from '../../theme';

export const IMAGE_SIZE = 48;

export const styles = StyleSheet.create({
    counter: { marginHorizontal: GUTTER, marginBottom: spacing.xs, paddingTop: spacing.md },
    hint: { textAlign: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    toggle: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.lg,
        paddingVertical: 6,
    },
    image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.thumbnail },
    rowText: { flex: 1 },
});
