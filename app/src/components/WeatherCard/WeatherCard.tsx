import type { Mountain } from '@puncak/core';

export function WeatherCard(_props: { mountain: Mountain }) {
    return null;
}
