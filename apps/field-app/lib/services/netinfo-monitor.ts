import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "./services";

export function createNetinfoMonitor(serverUrl: string): NetworkMonitor {
  // Left alone, the reachability check calls Google. Configuring it drops earlier listeners.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return {
    watch: (onChange) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        onChange(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
