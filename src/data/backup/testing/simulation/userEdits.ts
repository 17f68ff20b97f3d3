import { sourceOfBytes, streamBytes } from '@core/bytes/byteSource';
import { subtreeIds } from '@core/model/folderTree';
import { partFromTuples } from '@core/model/geometry';
import type { Feature, FeatureContent } from '@core/model/feature';

import {
  addFeature,
  addPhotos,
  deleteFeature,
  updateFeature,
} from '../../../library/featureActions';
import { pageFeatures } from '../../../library/featurePages';
import { changeFields } from '../../../library/fieldActions';
import { addFile, eraseFiles, placeFile } from '../../../library/fileActions';
import { listFiles } from '../../../library/fileRows';
import { eraseFolder, listFolders, makeFolder, placeFolder } from '../../../library/folderActions';
import { addIcon, eraseIcon, listIcons } from '../../../library/iconActions';
import { sampleContent } from '../../../testing/testLibrary';
import { finishImport, stageImport } from '../../../transfer/importFile';
import { hasCode } from '../../backupErrors';
import { pngWith } from '../libraryPicture';
import { placeOfTag } from './editLedger';
import type { SimulatedPhone, World } from './simulatedPhone';

export const EDIT_WEIGHTS = {
  addFeature: 5,
  editFeature: 8,
  saveOpenEditor: 2,
  addPhoto: 2,
  deleteFeature: 2,
  changeFields: 1,
  addFile: 2,
  importGpx: 0.3,
  renameFile: 1.5,
  moveFile: 2,
  deleteFile: 1.5,
  deleteAllFiles: 0.2,
  addFolder: 1,
  renameFolder: 0.7,
  moveFolder: 3,
  deleteFolder: 1,
  addIcon: 0.3,
  deleteIcon: 0.3,
};

export type EditKind = keyof typeof EDIT_WEIGHTS;

const openEditors = new WeakMap<SimulatedPhone, Feature>();

/** One action of a user, through the same functions that the screens call. */
export async function makeEdit(world: World, phone: SimulatedPhone, kind: EditKind): Promise<void> {
  const { dice, ledger } = world;
  const { library } = phone;
  const [files, folders] = [await listFiles(library.db), await listFolders(library.db)];
  // Users keep coming back to the same few files, which makes conflicts frequent.
  const byId = files.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  const file = dice.pick(dice.chance(0.6) ? byId.slice(0, 2) : byId);
  const folder = dice.pick(folders);
  const folderId = dice.pick([null, ...folders.map(({ id }) => id)]) ?? null;
  const tag = ledger.mintTag();
  const geometry = () => [partFromTuples('point', [placeOfTag(ledger.mintTag())])];

  const pickFeature = async (): Promise<Feature | undefined> => {
    if (!file) return undefined;
    const { value = [] } = await pageFeatures(library.db, file.documentId).next();
    const feature = dice.pick<Omit<Feature, 'fileId'>>(value);
    return feature && { ...feature, fileId: file.id };
  };
  const withFeature = async (edit: (feature: Feature) => Promise<unknown>): Promise<void> => {
    const feature = await pickFeature();
    if (feature) await edit(feature);
  };
  const change = ({ meta }: FeatureContent): Partial<FeatureContent> =>
    dice.pick([
      { name: tag },
      { description: tag },
      { geometry: geometry() },
      { meta: { ...meta, [`key${dice.below(2)}`]: tag } },
    ]) ?? {};

  const edits: Record<EditKind, () => Promise<unknown> | undefined> = {
    addFeature: () =>
      file && addFeature(library, file.id, sampleContent({ name: tag, geometry: geometry() })),
    editFeature: () => withFeature((feature) => updateFeature(library, feature, change)),
    saveOpenEditor: async () => {
      const opened = openEditors.get(phone);
      await withFeature(async (feature) => openEditors.set(phone, feature));
      if (opened) await updateFeature(library, opened, change, opened);
    },
    addPhoto: () =>
      withFeature(async (feature) => {
        const blob = await library.blobs.put(streamBytes(pngWith(tag)));
        await addPhotos(library, feature, [{ blob, width: 1, height: 1, takenAt: null }]);
      }),
    deleteFeature: () => withFeature((feature) => deleteFeature(library, feature)),
    changeFields: () =>
      file &&
      changeFields(library, file.id, (fields) => [
        ...fields.filter(() => dice.chance(0.8)),
        { key: tag, label: tag, type: 'text', options: [] },
      ]),
    addFile: () => addFile(library, { name: tag, folderId }),
    importGpx: async () => {
      const gpx = `<gpx version="1.1"><wpt lat="1" lon="2"><name>${ledger.mintTag()}</name></wpt></gpx>`;
      const staged = await stageImport(library, sourceOfBytes(new TextEncoder().encode(gpx)));
      await finishImport(library, staged, { name: tag, folderId });
    },
    renameFile: () => file && placeFile(library, file.id, { name: tag }),
    moveFile: () => file && placeFile(library, file.id, { folderId }),
    deleteFile: () => file && eraseFiles(library, [file.id]).then(library.sweep),
    deleteAllFiles: () =>
      eraseFiles(
        library,
        files.map(({ id }) => id),
      ).then(library.sweep),
    addFolder: () => makeFolder(library, tag, folderId),
    renameFolder: () => folder && placeFolder(library, folder.id, { name: tag }),
    moveFolder: () =>
      folder && !subtreeIds(folders, folder.id).has(folderId)
        ? placeFolder(library, folder.id, { parentId: folderId })
        : undefined,
    deleteFolder: () => folder && eraseFolder(library, folder.id, Infinity).then(library.sweep),
    addIcon: () => addIcon(library, tag, pngWith(tag)),
    deleteIcon: async () => {
      const icon = dice.pick(await listIcons(library.db));
      if (icon) await eraseIcon(library, icon.id);
    },
  };

  world.log(`${phone.name} ${kind} ${tag} file ${file?.id} folder ${folder?.id} to ${folderId}`);
  await ledger.watchEdit(library, async () => {
    try {
      await edits[kind]();
    } catch (error) {
      if (!hasCode(error, 'files:readOnly', 'files:gone', 'files:nameTaken')) throw error;
    }
  });
}
