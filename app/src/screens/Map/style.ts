import { createStyleHook, radii, RAISED_SHADOW, spacing, TOUCH_TARGET } from '../../theme';

export const HEADER_HEIGHT = 52;
export const NOTICE_HEIGHT = 26;

export const useStyles = createStyleHook((colors) => ({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapTop },
    header: {
        position: 'absolute',
        left: spacing.lg,
        right: spacing.lg,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        pointerEvents: 'box-none',
    },
    footer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
    notice: {
        position: 'absolute',
        alignSelf: 'center',
        height: NOTICE_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.warningBackground,
        pointerEvents: 'none',
    },
    controls: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
        pointerEvents: 'box-none',
    },
    buttons: { alignSelf: 'flex-end', flexDirection: 'row', gap: spacing.sm },
    searchIndicator: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
        backgroundColor: colors.primary,
    },
    card: {
        flexDirection: 'row',
        gap: spacing.sm,
        padding: spacing.md,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: radii.imageCard,
        backgroundColor: colors.surface,
        boxShadow: RAISED_SHADOW,
    },
    cardBody: { flex: 1 },
    cardAction: { alignSelf: 'flex-start', marginBottom: -spacing.md },
    cardClose: { margin: -spacing.sm, marginTop: -spacing.md },
}));
