import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
    featuredCard: { borderRadius: radii.imageCard },
    featuredImage: { aspectRatio: 2 },
    featuredInfo: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
        paddingVertical: spacing.md,
    },
    // Its second child moves below the first at large text sizes.
    wrappingRow: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
    },
    featuredText: { flexShrink: 1 },
    banner: {
        minHeight: 104,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.lg,
        paddingRight: spacing.md,
        borderRadius: radii.imageCard,
    },
    bannerText: { flexShrink: 1, paddingVertical: spacing.md },
    illustrations: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: spacing.sm },
    // The images have transparent margins, which overlap so that the items stand together.
    illustration: { marginHorizontal: -spacing.lg },
});
