import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import type { AppStore } from '../../store/createStore';
import { createStore } from '../../store/createStore';
import { connectionChanged } from '../../store/network/network.slice';
import type { Persistence } from '../../store/persistence/createPersistence';
import { createPersistence } from '../../store/persistence/createPersistence';

type Launch =
    | { status: 'loading' }
    | { status: 'failed' }
    | { status: 'ready'; store: AppStore; persistence: Persistence };

/** Creates the store, restores it from storage and keeps its network state current. */
export function useRestoredStore(): { launch: Launch; retry: () => void } {
    const services = useServices();
    const [store] = useState(() => createStore(services));
    const [launch, setLaunch] = useState<Launch>({ status: 'loading' });

    const restoreStore = useCallback(() => {
        createPersistence(store, services).then(
            (persistence) => setLaunch({ status: 'ready', store, persistence }),
            () => setLaunch({ status: 'failed' }),
        );
    }, [store, services]);

    useEffect(restoreStore, [restoreStore]);
    useEffect(
        () =>
            services.network.subscribe((isOffline) =>
                store.dispatch(connectionChanged({ isOffline })),
            ),
        [store, services],
    );

    function retry() {
        setLaunch({ status: 'loading' });
        restoreStore();
    }

    return { launch, retry };
}
