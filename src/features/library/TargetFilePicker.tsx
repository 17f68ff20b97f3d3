import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { orderByName } from '@core/folders/folderViews';
import type { GeoFile } from '@core/model/library';
import { addEmptyFile } from '@state/libraryActions';
import { useLibrary } from '@state/libraryContents';
import { chooseTargetFile, useTargetFile } from '@state/targetFile';
import { BottomSheet, ListRow } from '@ui/kit';

import { EntryBadge } from './EntryBadge';
import { NamePrompt } from './NamePrompt';
import { useFileSummary } from './useFileSummary';

interface Props {
  title?: string;
  /** The file that a feature is being moved out of. */
  excludeId?: string;
  /** The picker remembers the choice, and the caller closes it. */
  onPick: (file: GeoFile) => void;
  onDismiss: () => void;
}

/** Offers the editable files, the last one used first, or a new one. */
export function TargetFilePicker({ title, excludeId, onPick, onDismiss }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const files = useLibrary((library) => library.files);
  const lastId = useTargetFile()?.id;
  const summarise = useFileSummary();
  const [naming, setNaming] = useState(false);

  const choices = useMemo(() => {
    const usable = files.filter((file) => file.editable && file.id !== excludeId);
    const ordered = orderByName(usable, i18n.language);
    return ordered.sort((a, b) => Number(b.id === lastId) - Number(a.id === lastId));
  }, [files, excludeId, lastId, i18n.language]);

  function pick(file: GeoFile): void {
    chooseTargetFile(file.id);
    onPick(file);
  }

  if (naming) {
    return (
      <NamePrompt
        title={t('library:newFile')}
        confirmLabel={t('create')}
        onSubmit={async (name) => pick(await addEmptyFile(null, name))}
        onDismiss={() => setNaming(false)}
      />
    );
  }
  return (
    <BottomSheet title={title ?? t('library:target.title')} scroll={false} onDismiss={onDismiss}>
      <ListRow
        leading={<EntryBadge type="new" />}
        label={t('library:newFile')}
        onPress={() => setNaming(true)}
      />
      {choices.length > 0 && <Divider />}
      <FlatList
        data={choices}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: file }) => (
          <ListRow
            leading={<EntryBadge type={file.format} />}
            label={file.name}
            description={summarise(file)}
            selected={file.id === lastId}
            onPress={() => pick(file)}
          />
        )}
      />
    </BottomSheet>
  );
}
