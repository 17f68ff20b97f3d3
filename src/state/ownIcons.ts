import type { CustomIcon } from '@core/model/library';
import { nameFromFileName } from '@core/model/names';
import { openAppLibrary } from '@data/library/appLibrary';
import { addIcon, countIconUses, eraseIcon } from '@data/library/iconActions';
import { chooseIconImage } from '@data/pickers/iconImage';

import { showNotice } from './noticeStore';

export async function uploadIcon(): Promise<void> {
  const image = await chooseIconImage();
  if (!image) return;
  const icon = await addIcon(await openAppLibrary(), nameFromFileName(image.name), image.bytes);
  showNotice('icons:added', { values: { name: icon.name } });
}

export async function loadIconUses(icon: CustomIcon): Promise<number> {
  return countIconUses(await openAppLibrary(), icon);
}

export async function removeIcon(icon: CustomIcon): Promise<void> {
  await eraseIcon(await openAppLibrary(), icon.id);
}
