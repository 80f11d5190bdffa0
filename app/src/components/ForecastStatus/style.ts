import { createStyleHook, radii, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    stack: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    placeholder: { borderRadius: radii.thumbnail, backgroundColor: colors.surfaceMuted },
    iconPlaceholder: { width: 48, height: 48, borderRadius: radii.pill },
    linePlaceholders: { flex: 1, gap: spacing.sm },
    titlePlaceholder: { width: '50%', height: 16 },
    subtitlePlaceholder: { width: '75%', height: 12 },
}));
