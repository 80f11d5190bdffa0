import { createStyleHook, radii, spacing, TOUCH_TARGET } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    routes: { gap: spacing.sm },
    route: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderWidth: 2,
        borderColor: colors.divider,
        borderRadius: radii.card,
    },
    selectedRoute: { borderColor: colors.action, backgroundColor: colors.successBackground },
    routeText: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    routeName: { flexShrink: 1 },
    // Six weeks and the header, so the sheet keeps its height from month to month.
    calendar: { minHeight: 7 * TOUCH_TARGET + spacing.xxl, paddingLeft: 0, paddingRight: 0 },
    monthRow: { flexDirection: 'row', alignItems: 'center' },
    month: { flex: 1 },
    weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
    weekday: { flex: 1, textAlign: 'center' },
    day: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
    },
    today: { borderWidth: 1.5, borderColor: colors.action },
    selectedDay: { backgroundColor: colors.action },
}));
