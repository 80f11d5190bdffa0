import { createStyleHook, radii, spacing } from '../../theme';

export const CHART_HEIGHT = 68;
/** Room for the dots at the edges of the plot. */
export const PLOT_INSET = 7;

export const useStyles = createStyleHook((colors) => ({
    axis: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginTop: spacing.xs,
    },
    readout: {
        paddingHorizontal: spacing.sm,
        borderRadius: radii.thumbnail,
        overflow: 'hidden',
        backgroundColor: colors.warningBackground,
    },
}));
