import { createStyleHook, GUTTER, radii, spacing, TOUCH_TARGET } from '../../../theme';

export const LINK_IMAGE_SIZE = 32;
const TAIL_RADIUS = 4;

export const useStyles = createStyleHook((colors) => ({
    thread: {
        flexGrow: 1,
        // The list is inverted, so its end is the top of the screen.
        justifyContent: 'flex-end',
        gap: spacing.md,
        paddingHorizontal: GUTTER,
        paddingTop: spacing.sm,
    },
    shrinking: { flexShrink: 1 },
    question: {
        alignSelf: 'flex-end',
        maxWidth: '85%',
        paddingHorizontal: 14,
        paddingVertical: 11,
        borderRadius: radii.imageCard,
        borderBottomRightRadius: TAIL_RADIUS,
        backgroundColor: colors.primary,
    },
    failedQuestion: {
        borderWidth: 1.5,
        borderColor: colors.danger,
        backgroundColor: colors.background,
    },
    failureRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.md,
    },
    failureReason: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
    reply: {
        alignSelf: 'flex-start',
        maxWidth: '92%',
        gap: 10,
        padding: 14,
        borderRadius: radii.imageCard,
        borderBottomLeftRadius: TAIL_RADIUS,
    },
    rescueHeader: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    link: {
        minHeight: TOUCH_TARGET,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        padding: 6,
        paddingRight: 14,
        borderRadius: TOUCH_TARGET / 2,
        backgroundColor: colors.successBackground,
    },
    linkImage: {
        width: LINK_IMAGE_SIZE,
        height: LINK_IMAGE_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.onImage,
    },
    typing: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 5 },
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.fill },
}));
