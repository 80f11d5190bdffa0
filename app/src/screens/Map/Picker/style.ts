import { createStyleHook, radii, RAISED_SHADOW, spacing, TOUCH_TARGET } from '../../../theme';
import { HEADER_HEIGHT } from '../style';

const ROW_IMAGE_SIZE = 26;

export const useStyles = createStyleHook((colors) => ({
    button: {
        flexShrink: 1,
        height: HEADER_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginLeft: 'auto',
        paddingLeft: 6,
        paddingRight: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.primary,
        boxShadow: RAISED_SHADOW,
    },
    buttonImage: { width: 40, height: 40, borderRadius: radii.thumbnail },
    buttonText: { flexShrink: 1, minWidth: 72 },
    overlay: {
        flex: 1,
        alignItems: 'flex-end',
        paddingHorizontal: spacing.lg,
        pointerEvents: 'box-none',
    },
    menu: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 340,
        marginBottom: spacing.xxl,
        padding: 6,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.imageCard,
        backgroundColor: colors.surface,
        boxShadow: RAISED_SHADOW,
    },
    search: { marginBottom: spacing.xs },
    empty: { padding: spacing.lg, textAlign: 'center' },
    // Half a row shows that the list scrolls.
    list: { maxHeight: 9.5 * TOUCH_TARGET },
    row: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: 10,
        borderRadius: radii.card,
    },
    selectedRow: { backgroundColor: colors.successBackground },
    rowImage: { width: ROW_IMAGE_SIZE, height: ROW_IMAGE_SIZE, borderRadius: 6 },
    check: { width: ROW_IMAGE_SIZE, alignItems: 'center' },
    rowText: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
        paddingVertical: spacing.xs,
    },
    routeName: { flexShrink: 1 },
}));
