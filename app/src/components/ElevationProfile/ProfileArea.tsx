import type { Point } from '@puncak/core';
import { formatSvgPath } from '@puncak/core';
import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../../theme';

interface ProfileAreaProps {
    points: Point[];
    /** The y coordinate at which the fill ends. */
    baseline: number;
    strokeWidth: number;
}

/** The profile's line, its fading fill and its end dot. */
export function ProfileArea({ points, baseline, strokeWidth }: ProfileAreaProps) {
    const colors = useColors();
    const gradientId = useId();
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) {
        return null;
    }
    const line = formatSvgPath([points]);

    return (
        <>
            <Defs>
                <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                    <Stop offset={0} stopColor={colors.fill} stopOpacity={0.4} />
                    <Stop offset={1} stopColor={colors.fill} stopOpacity={0.03} />
                </LinearGradient>
            </Defs>
            <Path d={`${line}V${baseline}H${first.x}Z`} fill={`url(#${gradientId})`} />
            <Path
                d={line}
                fill="none"
                stroke={colors.action}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <Circle cx={last.x} cy={last.y} r={2 * strokeWidth} fill={colors.accent} />
        </>
    );
}
