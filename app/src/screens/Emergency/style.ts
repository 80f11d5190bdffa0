import { createStyleHook, GUTTER, spacing } from '../../theme';

/** How far the call card reaches up into the hero. */
const HERO_OVERLAP = 108;
/** Keeps the hero joined to the header while iOS overscrolls. */
const OVERSCROLL_HEIGHT = 600;

export const useStyles = createStyleHook((colors) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
        paddingHorizontal: GUTTER,
        paddingBottom: spacing.sm,
        backgroundColor: colors.call,
    },
    hero: {
        marginTop: -OVERSCROLL_HEIGHT,
        marginBottom: -HERO_OVERLAP,
        marginHorizontal: -GUTTER,
        paddingTop: OVERSCROLL_HEIGHT,
        paddingBottom: HERO_OVERLAP + spacing.xs,
        paddingHorizontal: GUTTER,
        backgroundColor: colors.call,
    },
    callCard: { gap: spacing.sm, paddingBottom: spacing.md },
    rescueButton: { minHeight: 60 },
    centered: { textAlign: 'center' },
    positionCard: { paddingTop: spacing.xs },
    readout: { gap: 2 },
    rowDetails: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
