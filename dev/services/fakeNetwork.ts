import type { NetworkService } from '@puncak/app/src/services/network.service';

interface FakeNetworkService extends NetworkService {
    setOffline(isOffline: boolean): void;
}

export function createFakeNetworkService({ isOffline = false } = {}): FakeNetworkService {
    const listeners = new Set<(isOffline: boolean) => void>();

    return {
        subscribe(listener) {
            listeners.add(listener);
            listener(isOffline);
            return () => listeners.delete(listener);
        },
        setOffline(nextIsOffline) {
            isOffline = nextIsOffline;
            listeners.forEach((listener) => listener(isOffline));
        },
    };
}
