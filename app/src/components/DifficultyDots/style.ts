import { createStyleHook, radii } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    dots: { flexDirection: 'row', gap: 3 },
    dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.divider },
}));
