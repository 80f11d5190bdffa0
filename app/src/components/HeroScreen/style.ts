import { StyleSheet } from 'react-native';
import { createStyleHook, GUTTER, spacing, TOUCH_TARGET } from '../../theme';

export const HERO_OVERLAP = 60;

export const useStyles = createStyleHook((colors) => ({
    screen: { flex: 1, backgroundColor: colors.background },
    hero: { overflow: 'hidden', backgroundColor: colors.primary },
    scrim: { position: 'absolute', top: 0, left: 0, right: 0, height: 120, pointerEvents: 'none' },
    content: { gap: spacing.md, marginTop: -HERO_OVERLAP, paddingHorizontal: GUTTER },
    header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    headerBackground: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
    headerRow: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
        paddingHorizontal: GUTTER,
    },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
        marginBottom: 2,
    },
    title: { flexShrink: 1 },
    headerTitle: { flex: 1, textAlign: 'center' },
    headerAction: { minWidth: TOUCH_TARGET },
}));
