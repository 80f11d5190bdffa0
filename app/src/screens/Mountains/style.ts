import { StyleSheet } from 'react-native';
import { BAR_OVERLAP, GUTTER, radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
    filters: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
    list: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: BAR_OVERLAP + spacing.lg },
    card: { borderRadius: radii.imageCard },
    image: { height: 240 },
    info: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    infoRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    difficulty: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
