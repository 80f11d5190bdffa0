import { StyleSheet } from 'react-native';
import { createStyleHook, radii, spacing, TOUCH_TARGET } from '../../theme';

const splitRow = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
} as const;

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    rowText: { flex: 1 },
    thumbnail: { width: 68, height: 68, borderRadius: radii.thumbnail },
    paceRow: { ...splitRow, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    dayHeader: splitRow,
    timelineSection: { gap: spacing.xs },
    // Cancels the rows' padding, so that their text aligns with the sheet's title.
    siteList: { marginHorizontal: -spacing.md },
});

export const useGridStyles = createStyleHook((colors) => ({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderRadius: radii.card,
        backgroundColor: colors.surfaceMuted,
    },
    cell: {
        minHeight: TOUCH_TARGET,
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
    },
    selected: { backgroundColor: colors.selection },
}));
