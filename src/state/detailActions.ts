import { useCallback } from 'react';

import { streamBytes } from '@core/bytes/byteSource';
import { patchFromForm, type FormChanges } from '@core/detail/featureForm';
import { MAX_PHOTOS, type Feature, type FeatureRef, type Photo } from '@core/model/feature';
import type { GeoFile } from '@core/model/library';
import {
  addPhotos,
  deleteFeature,
  restoreFeature,
  updateFeature,
} from '@data/library/featureActions';
import { readFeature } from '@data/library/featureQueries';
import type { Library, LibraryEvent } from '@data/library/libraryHandle';
import { moveFeature } from '@data/library/moveFeature';
import { choosePhotos, type PhotoOrigin } from '@data/pickers/photos';
import { sendText } from '@data/sharing/sendText';

import { changeLibrary } from './libraryContents';
import { showNotice } from './noticeStore';
import { useStoredQuery, type StoredQuery } from './useStoredQuery';

export type { PhotoOrigin };

/** The value is null once the feature is gone. */
export function useStoredFeature({ fileId, id }: FeatureRef): StoredQuery<Feature | null> {
  const read = useCallback(
    (library: Library) => readFeature(library, { fileId, id }),
    [fileId, id],
  );
  const concerns = useCallback(
    (event: LibraryEvent) =>
      event.type === 'feature' ? event.id === id : 'fileId' in event && event.fileId === fileId,
    [fileId, id],
  );
  return useStoredQuery(read, concerns);
}

/** `opened` is the feature as the form got it, and brings it back if a sync removed it meanwhile. */
export function saveFeatureForm(opened: Feature, changes: FormChanges): Promise<void> {
  return changeLibrary((library) =>
    updateFeature(library, opened, (current) => patchFromForm(changes, current), opened),
  );
}

export function changeLook(
  feature: Feature,
  look: Pick<Feature, 'color'> | Pick<Feature, 'iconId'>,
): Promise<void> {
  return changeLibrary((library) => updateFeature(library, feature, look, feature));
}

/** Saves each photo by itself, so that one bad picture or one too many costs none of the others. */
export async function attachPhotos(feature: Feature, origin: PhotoOrigin): Promise<void> {
  for await (const { bytes, ...facts } of choosePhotos(
    origin,
    MAX_PHOTOS - feature.photos.length,
  )) {
    await changeLibrary(async (library) => {
      const blob = await library.blobs.put(streamBytes(bytes));
      await addPhotos(library, feature, [{ ...facts, blob }], feature);
    });
  }
}

export async function detachPhoto(feature: Feature, photo: Photo): Promise<void> {
  const others = (photos: Photo[]): Photo[] => photos.filter(({ blob }) => blob !== photo.blob);
  const change = (arrange: (photos: Photo[]) => Photo[]): Promise<void> =>
    changeLibrary((library) =>
      updateFeature(library, feature, ({ photos }) => ({ photos: arrange(others(photos)) })),
    );
  const index = feature.photos.indexOf(photo);
  await change((photos) => photos);
  const undo = (): Promise<void> =>
    change((photos) => [...photos.slice(0, index), photo, ...photos.slice(index)]);
  showNotice('detail:photos.removed', { action: { label: 'common:undo', run: undo } });
}

export async function deleteWithUndo(feature: Feature): Promise<void> {
  await changeLibrary((library) => deleteFeature(library, feature));
  const undo = (): Promise<void> =>
    changeLibrary((library) => restoreFeature(library, feature, feature));
  showNotice('detail:deleted', { action: { label: 'common:undo', run: undo } });
}

/** Gives the feature's new identity. */
export async function moveToFile(feature: FeatureRef, file: GeoFile): Promise<FeatureRef> {
  const moved = await changeLibrary((library) => moveFeature(library, feature, file.id));
  showNotice('library:move.done', { values: { name: file.name } });
  return moved;
}

export async function shareCoordinates(message: string): Promise<void> {
  if ((await sendText(message)) === 'copied') showNotice('detail:position.copied');
}
