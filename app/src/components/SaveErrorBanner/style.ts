import { createStyleHook, spacing } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
    banner: { paddingHorizontal: spacing.sm, backgroundColor: colors.dangerBackground },
}));
