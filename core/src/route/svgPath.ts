import type { Point } from './geometry';

/** SVG path data with one subpath per line. */
export function formatSvgPath(lines: readonly Point[][]): string {
    return lines
        .map((line) => `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
        .join('');
}
