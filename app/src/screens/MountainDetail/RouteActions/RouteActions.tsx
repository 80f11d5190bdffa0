import type { Route } from '@puncak/core';
import { View } from 'react-native';
import { ExportRouteButton } from '../../../components/ExportRouteButton/ExportRouteButton';
import { useAppSelector } from '../../../store/hooks';
import { selectIsRouteImported } from '../../../store/importedRoutes/importedRoutes.slice';
import { DeleteRouteButton } from './DeleteRouteButton';
import { RenameRouteButton } from './RenameRouteButton';
import { styles } from './style';

export function RouteActions({ route }: { route: Route }) {
    const isImported = useAppSelector((state) => selectIsRouteImported(state, route.id));

    return (
        <View style={[styles.row, !isImported && styles.textOnly]}>
            <ExportRouteButton route={route} />
            {isImported && <RenameRouteButton route={route} />}
            {isImported && <DeleteRouteButton route={route} />}
        </View>
    );
}
