import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StackScreenProps } from '../../navigation/types';
import { RouteExplorer } from './RouteExplorer';

/** The map of one route, opened from a mountain or a trip. */
export function RouteMapScreen({ route }: StackScreenProps<'RouteMap'>) {
    const insets = useSafeAreaInsets();

    return (
        <RouteExplorer
            preferredRouteId={route.params.routeId}
            bottomInset={insets.bottom}
            hasBackButton
        />
    );
}
