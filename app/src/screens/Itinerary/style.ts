import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';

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
    hourGrid: { gap: spacing.xs },
    // Cancels the rows' padding, so that their text aligns with the sheet's title.
    siteList: { marginHorizontal: -spacing.md },
});
