import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
    backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 420 },
    summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
    emblem: { padding: spacing.md, marginBottom: spacing.sm },
    halo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.25 },
    disc: { padding: 18, borderRadius: radii.pill },
    centered: { textAlign: 'center' },
    scale: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xl },
    scaleLevel: { flex: 1, gap: 6 },
    wideLevel: { flex: 1.4 },
    scaleBar: { height: 6, borderRadius: radii.pill },
    inactiveBar: { opacity: 0.3 },
});
