import { BAR_OVERLAP, createStyleHook, GUTTER, radii, spacing } from '../../theme';

export const DELETE_ACTION_WIDTH = 96;

export const useStyles = createStyleHook((colors) => ({
    content: { paddingHorizontal: GUTTER, paddingBottom: BAR_OVERLAP + spacing.lg },
    spaced: { gap: spacing.md },
    imageCard: { borderRadius: radii.imageCard },
    cardBody: { gap: spacing.lg, padding: spacing.lg },
    growing: { flexGrow: 1 },
    invitationImage: { flexGrow: 1, minHeight: 160 },
    invitation: { gap: spacing.xs },
    steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    step: { flexGrow: 1, minWidth: '30%', padding: spacing.md, gap: spacing.sm },
    stepTop: { flexDirection: 'row', justifyContent: 'space-between' },
    // Inset, so that it does not show through the card's antialiased corners.
    deleteBackground: {
        flex: 1,
        margin: 1,
        alignItems: 'flex-end',
        justifyContent: 'center',
        borderRadius: radii.bar,
        backgroundColor: colors.call,
    },
    deleteAction: { width: DELETE_ACTION_WIDTH, alignItems: 'center', gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
    thumbnail: { width: 76, height: 76, borderRadius: radii.thumbnail },
    rowText: { flex: 1, gap: 6, marginRight: -spacing.sm },
    artwork: { minHeight: 240, justifyContent: 'space-between', backgroundColor: colors.primary },
    artworkBadges: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
    countdown: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingTop: 56,
        paddingBottom: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
    countdownText: { flex: 1 },
    nextTripSummary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
    },
    nextTripName: { flexShrink: 1 },
    nextTripFooter: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
}));
