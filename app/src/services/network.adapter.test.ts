import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from './network.adapter';

jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns the reachability probe off', () => {
    createNetworkService();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
    [{ isConnected: false }, true],
    [{ isConnected: null }, false],
    [{ isConnected: true, isInternetReachable: false }, false],
])('reports %j as isOffline %s', (state, expected) => {
    const listener = jest.fn();
    createNetworkService().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenLastCalledWith(expected);
});
