import type { Route } from '@puncak/core';
import { createProfileScale, getElevationProfile } from '@puncak/core';
import Svg from 'react-native-svg';
import { ProfileArea } from './ProfileArea';

const SIZE = { width: 92, height: 42 };
const PLOT = { x: 2, y: 5, width: 85, height: 31 };

/** A decorative thumbnail of the profile; renders nothing for a route without elevation. */
export function ElevationOutline({ route }: { route: Route }) {
    const profile = getElevationProfile(route);
    if (profile.length < 2) {
        return null;
    }
    const points = profile.map(createProfileScale(profile, route.distanceKm, PLOT));

    return (
        <Svg aria-hidden {...SIZE}>
            <ProfileArea points={points} baseline={SIZE.height} strokeWidth={2} />
        </Svg>
    );
}
