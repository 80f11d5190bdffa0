import type { WeatherCondition } from '@puncak/core';
import { describeWeatherCode } from '@puncak/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { weatherPalette } from './palette';

/** One SVG path in a 48 × 48 box. */
interface Layer {
    d: string;
    fill?: string;
    stroke?: string;
    transform?: string;
}

const { sun, moon, lightCloud, darkCloud, stormCloud, rain } = weatherPalette;

const CLOUD = 'M13 38a9 9 0 0 1-1-17.9 12 12 0 0 1 23-2.6A10.3 10.3 0 0 1 35 38z';
const SUN = 'M24 13.5a10.5 10.5 0 1 0 0 21 10.5 10.5 0 1 0 0-21z';
const SUN_RAYS =
    'M24 4v4M24 40v4M4 24h4M40 24h4M9.9 9.9l2.8 2.8M35.3 35.3l2.8 2.8M9.9 38.1l2.8-2.8M35.3 12.7l2.8-2.8';
const MOON = 'M22 8a16.5 16.5 0 1 0 18.4 19.6A13 13 0 0 1 22 8z';
const RAISED_CLOUD = { d: CLOUD, transform: 'translate(0 -6)' };
const FRONT_CLOUD = { d: CLOUD, fill: lightCloud, transform: 'translate(-1 7) scale(0.9)' };

const DAY_LAYERS: Record<WeatherCondition, Layer[]> = {
    clear: [
        { d: SUN, fill: sun },
        { d: SUN_RAYS, stroke: sun },
    ],
    partlyCloudy: [{ d: SUN, fill: sun, transform: 'translate(9 -7)' }, FRONT_CLOUD],
    overcast: [
        { d: CLOUD, fill: darkCloud, transform: 'translate(14 1) scale(0.72)' },
        FRONT_CLOUD,
    ],
    fog: [
        { ...RAISED_CLOUD, fill: lightCloud },
        { d: 'M9 37.5h26M16 44h23', stroke: darkCloud },
    ],
    drizzle: [
        { ...RAISED_CLOUD, fill: lightCloud },
        { d: 'M16 38l-.5 1.5M25 40l-.5 1.5M34 38l-.5 1.5', stroke: rain },
    ],
    rain: [
        { ...RAISED_CLOUD, fill: darkCloud },
        { d: 'M16 37l-2 6M25 37l-2 6M34 37l-2 6', stroke: rain },
    ],
    snow: [
        { ...RAISED_CLOUD, fill: darkCloud },
        { d: 'M14 38h.1M24 38h.1M34 38h.1M19 44h.1M29 44h.1', stroke: darkCloud },
    ],
    thunderstorm: [
        { ...RAISED_CLOUD, fill: stormCloud },
        { d: 'M13 37l-2 6M38 37l-2 6', stroke: rain },
        { d: 'M26 22l-9 14h6l-2 11 11-16h-7l4-9z', fill: sun },
    ],
    unknown: [{ d: 'M17 17a7 7 0 1 1 10.5 6c-2.3 1.4-3.5 2.7-3.5 6M24 37h.1', stroke: darkCloud }],
};

const NIGHT_LAYERS: Record<WeatherCondition, Layer[]> = {
    ...DAY_LAYERS,
    clear: [{ d: MOON, fill: moon }],
    partlyCloudy: [{ d: MOON, fill: moon, transform: 'translate(16 -1) scale(0.72)' }, FRONT_CLOUD],
};

interface WeatherIconProps {
    weatherCode: number | null;
    isNight?: boolean;
    size: number;
}

/** Decorative: the text beside it, or the enclosing label, names the conditions. */
export function WeatherIcon({ weatherCode, isNight = false, size }: WeatherIconProps) {
    const { condition } = describeWeatherCode(weatherCode);
    const layers = (isNight ? NIGHT_LAYERS : DAY_LAYERS)[condition];

    return (
        <View aria-hidden testID={`weather-icon-${condition}-${isNight ? 'night' : 'day'}`}>
            <Svg width={size} height={size} viewBox="0 0 48 48">
                {layers.map((layer, index) => (
                    <Path
                        key={index}
                        fill="none"
                        strokeWidth={3.5}
                        strokeLinecap="round"
                        {...layer}
                    />
                ))}
            </Svg>
        </View>
    );
}
