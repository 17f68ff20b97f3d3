import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports now and on every change, for as long as the app runs. */
export async function watchConnection(onChange: (online: boolean) => void): Promise<void> {
  // A network without the internet still counts: the user's own servers may be on it.
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  addNetworkStateListener(report);
  report(await getNetworkStateAsync());
}
