import NetInfo from '@react-native-community/netinfo';

/** NetInfo polls a Google host on iOS by default. Call this before its first listener is added. */
export function disableReachabilityChecks() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}
