import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a Google server. The app's own requests reveal a dead link.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  // `isConnected` is null until the platform knows, which must not block a payment.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
