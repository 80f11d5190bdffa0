import { createStyleHook, radii } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    box: {
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.outline,
        borderRadius: radii.thumbnail,
    },
    round: { borderRadius: radii.pill },
    checked: { borderColor: colors.action, backgroundColor: colors.action },
}));
