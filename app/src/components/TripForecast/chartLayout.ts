import {
    clamp,
    formatClockTime,
    formatDate,
    HOUR_MS,
    MINUTE_MS,
    toCalendarDate,
} from '@puncak/core';
import type { ChartedVariable, HourlyForecast } from '@puncak/core';

/** The width of the value labels left of the plot. */
export const PLOT_LEFT = 30;
export const AXIS_FONT_SIZE = 11;

const PLOT_PADDING_Y = 7;
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 16;
const MIN_BAR_HEIGHT = 1.5;
const MAX_TICK_COUNT = 6;
const TICK_STEPS_HOURS = [1, 2, 3, 4, 6, 12, 24];

export interface ValueRange {
    min: number;
    max: number;
}

/** Each hour has a slot of equal width, and its values are drawn at the center of the slot. */
export interface ChartScale {
    slotWidth: number;
    getX(timestamp: number): number;
    getY(value: number): number;
}

export interface TimeTick {
    timestamp: number;
    label: string;
    isMidnight: boolean;
}

/** The time axis that the panels share. */
export interface Timeline {
    hours: HourlyForecast[];
    width: number;
    ticks: TimeTick[];
    /** Null when the arrival at the top is outside `hours`. */
    markerTimestamp: number | null;
}

function getSlotWidth({ hours, width }: Timeline): number {
    return (width - PLOT_LEFT) / hours.length;
}

export function getTimeX(timeline: Timeline, timestamp: number): number {
    const hourIndex = (timestamp - (timeline.hours[0]?.timestamp ?? timestamp)) / HOUR_MS;
    return clamp(PLOT_LEFT + (hourIndex + 0.5) * getSlotWidth(timeline), 0, timeline.width - 1);
}

export function createChartScale(
    timeline: Timeline,
    { min, max }: ValueRange,
    height: number,
): ChartScale {
    const plotHeight = height - 2 * PLOT_PADDING_Y;
    return {
        slotWidth: getSlotWidth(timeline),
        getX: (timestamp) => getTimeX(timeline, timestamp),
        getY: (value) => PLOT_PADDING_Y + ((max - value) / (max - min)) * plotHeight,
    };
}

/** Returns the smallest range in multiples of `step` that contains `values`. */
export function getValueRange(values: readonly number[], step: number): ValueRange {
    const min = Math.floor(Math.min(...values) / step) * step;
    const max = Math.ceil(Math.max(...values) / step) * step;
    return { min, max: Math.max(max, min + step) };
}

/** Returns SVG path data with a gap at every hour in which `variable` is unknown. */
export function buildLinePath(
    hours: readonly HourlyForecast[],
    variable: ChartedVariable,
    scale: ChartScale,
): string {
    return hours
        .map((hour, index) => {
            const value = hour[variable];
            if (value === null) {
                return '';
            }
            const point = `${scale.getX(hour.timestamp).toFixed(1)} ${scale.getY(value).toFixed(1)}`;
            const startsLine = (hours[index - 1]?.[variable] ?? null) === null;
            // With round line caps, the zero-length segment draws an isolated value as a dot.
            return startsLine ? `M${point}h0` : `L${point}`;
        })
        .join('');
}

function buildRectanglePath(centerX: number, width: number, top: number, bottom: number): string {
    return `M${centerX - width / 2} ${top}h${width}V${bottom}h${-width}z`;
}

/** Returns SVG path data with one bar for every hour in which `variable` is above 0. */
export function buildBarPath(
    hours: readonly HourlyForecast[],
    variable: ChartedVariable,
    scale: ChartScale,
): string {
    const width = Math.min(scale.slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
    const bottom = scale.getY(0);
    return hours
        .map((hour) => {
            const value = hour[variable];
            if (value === null || value <= 0) {
                return '';
            }
            const top = Math.min(scale.getY(value), bottom - MIN_BAR_HEIGHT);
            return buildRectanglePath(scale.getX(hour.timestamp), width, top, bottom);
        })
        .join('');
}

/** Returns SVG path data that fills the slots of `hours` over the whole `range`. */
export function buildBandPath(
    hours: readonly HourlyForecast[],
    scale: ChartScale,
    range: ValueRange,
): string {
    const top = scale.getY(range.max);
    const bottom = scale.getY(range.min);
    return hours
        .map(({ timestamp }) =>
            buildRectanglePath(scale.getX(timestamp), scale.slotWidth, top, bottom),
        )
        .join('');
}

/** Returns SVG path data for a flag whose pole stands at `x`. */
export function buildMarkerPath(x: number, height: number): string {
    return `${buildRectanglePath(x, 1.5, 0, height)}M${x} 0l9 3.5l-9 3.5z`;
}

/** Returns ticks on round local hours. Midnight is labeled with the weekday. */
export function getTimeTicks(
    hours: readonly HourlyForecast[],
    utcOffsetMinutes: number,
): TimeTick[] {
    const minStepHours = hours.length / MAX_TICK_COUNT;
    const stepHours =
        TICK_STEPS_HOURS.find((step) => step >= minStepHours) ?? Math.ceil(minStepHours / 24) * 24;
    return hours.flatMap(({ timestamp }) => {
        const localHourCount = (timestamp + utcOffsetMinutes * MINUTE_MS) / HOUR_MS;
        if (localHourCount % stepHours !== 0) {
            return [];
        }
        const isMidnight = localHourCount % 24 === 0;
        const label = isMidnight
            ? formatDate(toCalendarDate(timestamp, utcOffsetMinutes), 'weekday')
            : formatClockTime(timestamp, utcOffsetMinutes);
        return [{ timestamp, label, isMidnight }];
    });
}
