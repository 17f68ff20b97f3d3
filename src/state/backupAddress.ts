import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { parseServerAddress } from '@data/backup/serverAddress';

interface ServerAddressState {
  /** Of the backend, for sign-in and address search. Null until a phone is given one. */
  address: string | null;
  /** Rejects an unusable address. Empty text goes back to the default. */
  setAddress(typed: string): Promise<void>;
}

const STORAGE_KEY = 'serverAddress';

const DEFAULT_ADDRESS =
  Platform.OS === 'web'
    ? location.origin
    : process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || null;

let loading: Promise<void> | undefined;

export const useServerAddress = create<ServerAddressState>()((set) => ({
  address: DEFAULT_ADDRESS,
  setAddress: async (typed) => {
    const address = typed.trim() ? parseServerAddress(typed) : null;
    await readServerAddress();
    await (address
      ? AsyncStorage.setItem(STORAGE_KEY, address)
      : AsyncStorage.removeItem(STORAGE_KEY));
    set({ address: address ?? DEFAULT_ADDRESS });
  },
}));

/** Waits for the stored address, so that nothing goes to the default by mistake. */
export async function readServerAddress(): Promise<string | null> {
  loading ??= AsyncStorage.getItem(STORAGE_KEY).then((address) => {
    if (address) useServerAddress.setState({ address });
  });
  await loading;
  return useServerAddress.getState().address;
}
