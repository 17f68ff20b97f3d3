import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from './pickerTypes';
import { openTemporaryFile } from './temporaryFile';

/** Empty if the user backs out. Offers every file, since Android greys out GPX under any filter. */
export async function chooseDocuments(): Promise<PickedDocument[]> {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri }) => ({ name, ...(await openTemporaryFile(uri)) })),
  );
}
