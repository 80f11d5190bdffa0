import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from './network.service';

export function createNetworkService(): NetworkService {
    // The default reachability probe requests a Google URL every minute on iOS. Without it
    // isInternetReachable is always false there, so only isConnected is read.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        subscribe: (listener) =>
            NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false)),
    };
}
