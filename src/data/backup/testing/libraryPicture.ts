import { listFolders } from '../../library/folderActions';
import { pageFeatures } from '../../library/featurePages';
import { listFiles } from '../../library/fileRows';
import { listIcons } from '../../library/iconActions';
import type { Library } from '../../library/libraryHandle';

/** All that two synced phones must agree on. It throws if a photo or an icon lacks its bytes. */
export async function pictureOf({
  db,
  blobs,
}: Library): Promise<Record<'folders' | 'files' | 'icons', object[]>> {
  const files = [];
  for (const { id, name, folderId, format, metadataSchema, documentId } of await listFiles(db)) {
    const features = [];
    for await (const page of pageFeatures(db, documentId)) features.push(...page);
    for (const { blob } of features.flatMap(({ photos }) => photos)) await blobs.open(blob);
    files.push({
      ...{ id, name, folderId, format, metadataSchema },
      features: features.map(({ geometry, photos, ...rest }) => ({
        ...rest,
        geometry: geometry.map(({ run }) => [...run.xyz]),
        photos: photos.map(({ blob }) => blob),
      })),
    });
  }
  const icons = await listIcons(db);
  for (const { blob } of icons) await blobs.open(blob);
  const folders = (await listFolders(db)).map(({ id, name, parentId }) => ({ id, name, parentId }));
  return { folders, files, icons };
}

/** A PNG header that declares one pixel, followed by text that makes it unique. */
export function pngWith(text: string): Uint8Array {
  const header = '89504e470d0a1a0a0000000d4948445200000001000000010806000000';
  return new Uint8Array(Buffer.concat([Buffer.from(header, 'hex'), Buffer.from(text)]));
}
