import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../theme';

const CELL_PADDING = spacing.md / 2;

export const styles = StyleSheet.create({
    filters: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
    grid: { gap: spacing.md, paddingHorizontal: GUTTER - CELL_PADDING },
    cell: { paddingHorizontal: CELL_PADDING },
    // Both cards of a row take the height of the taller one.
    card: { flexGrow: 1 },
    image: { height: 132 },
    info: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
