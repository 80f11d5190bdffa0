import type { Route } from '@puncak/core';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton/IconButton';
import { RenameSheet } from '../../../components/Modal/RenameSheet';
import { useAppDispatch } from '../../../store/hooks';
import { routeRenamed } from '../../../store/importedRoutes/importedRoutes.slice';

export function RenameRouteButton({ route }: { route: Route }) {
    const dispatch = useAppDispatch();
    const [isRenaming, setIsRenaming] = useState(false);

    return (
        <>
            <IconButton
                icon="pencil-outline"
                label={`Rename ${route.name}`}
                variant="muted"
                onPress={() => setIsRenaming(true)}
            />
            <RenameSheet
                title="Rename route"
                fieldLabel="Route name"
                name={route.name}
                isVisible={isRenaming}
                onSave={(name) => dispatch(routeRenamed({ routeId: route.id, name }))}
                onClose={() => setIsRenaming(false)}
            />
        </>
    );
}
