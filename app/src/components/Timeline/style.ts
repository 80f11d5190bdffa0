import { createStyleHook, radii, spacing } from '../../theme';

export const NODE_SIZE = 28;

export const useStyles = createStyleHook((colors) => ({
    row: { minHeight: 38, flexDirection: 'row', gap: spacing.sm },
    time: { justifyContent: 'center', paddingVertical: 6 },
    track: { width: NODE_SIZE, alignItems: 'center' },
    connector: { flex: 1, width: 2, backgroundColor: colors.divider },
    hidden: { opacity: 0 },
    dot: {
        width: 13,
        height: 13,
        borderRadius: radii.pill,
        borderWidth: 2.5,
        borderColor: colors.fill,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        columnGap: spacing.sm,
        paddingVertical: 6,
    },
    // The basis makes the elevation wrap below the name when large text needs the width.
    label: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
}));
