import NetInfo from "@react-native-community/netinfo";
import type { Network } from "../Network.ts";

export const androidNetwork: Network = {
  // Expo installs its streaming implementation as the global fetch.
  fetch: (input, init) => fetch(input, init),
  // Not isInternetReachable: the server may be on a network that has no route to the internet.
  onConnectivityChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
