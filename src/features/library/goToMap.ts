import { router } from 'expo-router';

import type { FeatureRef } from '@core/model/feature';
import { setVisibility } from '@state/libraryActions';
import { useMapViewStore } from '@state/mapViewStore';
import { attempt } from '@state/noticeStore';

/** Closes whatever screens lie over the tabs, rather than piling a second map on them. */
export function returnToMap(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

export async function openFileOnMap(fileId: string): Promise<void> {
  await attempt(async () => {
    await setVisibility(fileId, true);
    useMapViewStore.getState().fitFile(fileId);
    returnToMap();
  });
}

export async function openFeatureOnMap({ fileId, id }: FeatureRef): Promise<void> {
  await attempt(async () => {
    await setVisibility(fileId, true);
    useMapViewStore.getState().fitFeature({ fileId, id });
    returnToMap();
  });
}
