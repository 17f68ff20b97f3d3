import { create } from 'zustand';

import { watchConnection } from '@data/network/connection';

/** `online` is a hint: a request can still fail while it is true. */
export const useNetworkStore = create<{ online: boolean }>()(() => ({ online: true }));

void watchConnection((online) => useNetworkStore.setState({ online }));
