import type { MapPinRole, Point } from '@puncak/core';
import type { ViewStyle } from 'react-native';
import { createStyleHook, radii, RAISED_SHADOW, spacing, TOUCH_TARGET } from '../../theme';

export const MAX_SCALE_BAR_WIDTH = 120;
export const PIN_RADII: Record<MapPinRole, number> = {
    trailhead: 19,
    checkpoint: 6.5,
    end: 17,
    summit: 19,
};
const PIN_SHADOW = '0 2px 6px rgba(16, 36, 43, 0.25)';

export function getCircleStyle({ x, y }: Point, radius: number): ViewStyle {
    return {
        position: 'absolute',
        left: x - radius,
        top: y - radius,
        width: 2 * radius,
        height: 2 * radius,
        borderRadius: radius,
    };
}

export const useStyles = createStyleHook((colors) => ({
    background: { overflow: 'hidden', userSelect: 'none' },
    layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    pin: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderColor: colors.onPrimary,
    },
    trailhead: { zIndex: 1, backgroundColor: colors.primary, boxShadow: PIN_SHADOW },
    checkpoint: { borderColor: colors.routeCasing, backgroundColor: colors.onPrimary },
    end: { zIndex: 1, backgroundColor: colors.routeCasing, boxShadow: PIN_SHADOW },
    summit: { zIndex: 1, backgroundColor: colors.accent, boxShadow: PIN_SHADOW },
    position: { backgroundColor: colors.routeCasing, boxShadow: PIN_SHADOW },
    accuracy: {
        borderWidth: 1.5,
        borderColor: colors.routeCasing,
        backgroundColor: colors.routeLine,
        opacity: 0.25,
    },
    cursor: { backgroundColor: colors.amber, boxShadow: PIN_SHADOW },
    label: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 2,
        borderRadius: radii.pill,
        backgroundColor: colors.mapLabel,
    },
    largeLabel: { boxShadow: PIN_SHADOW },
    selectionRing: { borderWidth: 3, borderColor: colors.amber },
    callout: {
        alignSelf: 'flex-start',
        maxWidth: 280,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.primary,
        boxShadow: RAISED_SHADOW,
    },
    scale: {
        position: 'absolute',
        left: spacing.lg,
        height: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.mapLabel,
        pointerEvents: 'none',
    },
    compass: { alignItems: 'center', paddingTop: 2 },
    scaleBar: { height: 6, marginTop: 2, borderWidth: 1, borderColor: colors.textSecondary },
    scaleBarHalf: { flex: 1, width: '50%', backgroundColor: colors.textSecondary },
}));
