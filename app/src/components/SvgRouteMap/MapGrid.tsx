import type { MapCamera, Size } from '@puncak/core';
import { chooseScaleBar, formatSvgPath } from '@puncak/core';
import { Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { MAX_SCALE_BAR_WIDTH } from './style';

const SUBDIVISION_COUNT = 4;

function listOffsets(origin: number, step: number, length: number): number[] {
    return Array.from(
        { length: Math.ceil(length / step) + 2 },
        (_, index) => (origin % step) + index * step,
    );
}

function formatGridPath({ anchor }: MapCamera, step: number, { width, height }: Size): string {
    return formatSvgPath([
        ...listOffsets(anchor.x, step, width).map((x) => [
            { x, y: 0 },
            { x, y: height },
        ]),
        ...listOffsets(anchor.y, step, height).map((y) => [
            { x: 0, y },
            { x: width, y },
        ]),
    ]);
}

/** Each large square is as wide as the scale bar. */
export function MapGrid({ camera, size }: { camera: MapCamera; size: Size }) {
    const colors = useColors();
    const { widthPx } = chooseScaleBar(camera.metersPerPixel, MAX_SCALE_BAR_WIDTH);

    return (
        <>
            <Path
                d={formatGridPath(camera, widthPx / SUBDIVISION_COUNT, size)}
                stroke={colors.action}
                strokeOpacity={0.05}
                fill="none"
            />
            <Path
                d={formatGridPath(camera, widthPx, size)}
                stroke={colors.action}
                strokeOpacity={0.1}
                fill="none"
            />
        </>
    );
}
