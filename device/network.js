import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export const network = {
  isOnline: async () => Boolean((await getNetworkStateAsync()).isConnected),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(Boolean(state.isConnected)));
    return () => subscription.remove();
  },
};
