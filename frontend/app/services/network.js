import NetInfo from '@react-native-community/netinfo';

/** Tells `listener` whether the phone has a connection, now and at each change. */
export function watchConnection(listener) {
    // By default netinfo probes a Google address. Each sync already shows whether our server answers.
    NetInfo.configure({ reachabilityUrl: '/health', reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
