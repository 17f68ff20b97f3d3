import type { FeatureContent } from '@core/model/feature';
import { createNamer } from '@core/model/names';
import { differingFields } from '@core/sync/featureDiff';
import { mergeFeature, mergeFieldDefinitions } from '@core/sync/mergeFeatures';

import { openConveyor } from '../library/conveyor';
import { readDocumentHead, writeFields } from '../library/documentRows';
import type { DocumentId } from '../library/documentRows';
import { pageSourcedFeatures } from '../library/featurePages';
import type { SourcedFeature } from '../library/featurePages';
import { patchRow, setRowDeleted } from '../library/featureRows';
import type { BackupContext } from './backupContext';
import { walkFeatures, withIds } from './featureWalk';

/** Brings the local changes into the staged remote document, whose other text stays as it is. */
export async function mergeIntoRemote(
  { library, pace }: BackupContext,
  documents: Record<'base' | 'local' | 'remote', DocumentId>,
): Promise<void> {
  const { db } = library;
  const fieldsOf = async (id: DocumentId) => (await readDocumentHead(db, id)).fields;
  const fields = mergeFieldDefinitions(
    await fieldsOf(documents.base),
    await fieldsOf(documents.local),
    await fieldsOf(documents.remote),
  );
  const convey = await openConveyor(db, documents.local, documents.remote);

  for await (const page of walkFeatures(db, documents, pace)) {
    // What to append to the remote, by the id of the local feature that it is made from.
    const additions = new Map<string, (feature: SourcedFeature) => SourcedFeature>();
    await db.transaction(async (tx) => {
      for (const versions of page) {
        await pace();
        const { id, remote } = versions;
        const { merged, twin } = mergeFeature(versions);
        if (merged && !remote) additions.set(id, (feature) => feature);
        if (remote && !merged) await setRowDeleted(tx, documents.remote, id, true);
        if (!merged || !remote) continue;

        const changed = differingFields(remote, merged).map((field) => [field, merged[field]]);
        if (changed.length > 0)
          await patchRow(tx, documents.remote, id, Object.fromEntries(changed));
        if (twin)
          additions.set(id, (feature) => twinOf(feature, twin, merged.name, library.newId()));
      }
      if (additions.size === 0) return;
      const filter = withIds(documents.local, [...additions.keys()]);
      for await (const features of pageSourcedFeatures(tx, documents.local, filter)) {
        await pace();
        await convey(
          tx,
          features.map((feature) => additions.get(feature.id)?.(feature) ?? feature),
        );
      }
    });
  }
  await writeFields(db, documents.remote, fields);
}

function twinOf(
  feature: SourcedFeature,
  twin: FeatureContent,
  rivalName: string,
  id: string,
): SourcedFeature {
  const content = { ...twin, name: twin.name && createNamer([rivalName])(twin.name) };
  const edited = [...new Set([...feature.edited, ...differingFields(feature, content)])];
  return { ...feature, ...content, id, edited };
}
