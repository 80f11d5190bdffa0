import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';

export const styles = StyleSheet.create({
    card: { paddingTop: spacing.sm },
    chart: { gap: spacing.sm },
    panel: { gap: 2 },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
    legendText: { flexShrink: 1 },
    swatch: { width: 8, height: 8, borderRadius: radii.pill },
    timeAxis: { marginTop: -spacing.sm },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
