import type { FeatureRef } from '@core/model/feature';

import { openConveyor } from './conveyor';
import { editFeature } from './featureActions';
import { byId, pageSourcedFeatures } from './featurePages';
import { setRowDeleted } from './featureRows';
import { beginEdit } from './fileActions';
import { noLongerThere } from './fileRows';
import type { Library } from './libraryHandle';

/** Moves a feature with its style, images and fields. It gets a new id in the other file. */
export async function moveFeature(
  library: Library,
  ref: FeatureRef,
  toFileId: string,
): Promise<FeatureRef> {
  const moved = { fileId: toFileId, id: library.newId() };
  await editFeature(library, ref, async (tx, documentId) => {
    const target = await beginEdit(library, tx, toFileId);
    const { value: page } = await pageSourcedFeatures(
      tx,
      documentId,
      byId(documentId, ref.id),
    ).next();
    const feature = page?.[0];
    if (!feature) throw noLongerThere();
    const convey = await openConveyor(tx, documentId, target.documentId, feature.meta);
    await convey(tx, [{ ...feature, id: moved.id }]);
    await setRowDeleted(tx, documentId, ref.id, true);
  });
  library.events.emit({ type: 'feature', ...moved });
  return moved;
}
