import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { totalOf } from '@core/fields/fieldDraft';
import type { GeoFile, MetaField } from '@core/model/library';
import { loadFieldValues } from '@state/fieldEditing';
import { useLibraryFile } from '@state/libraryContents';
import { attempt } from '@state/noticeStore';
import { ActionButton, EmptyState, IconAction, ListRow, ScreenFrame, type IconName } from '@ui/kit';

import { DeleteFieldDialog } from './DeleteFieldDialog';
import { FieldDialog } from './FieldDialog';

const TYPE_ICONS: Record<MetaField['type'], IconName> = {
  text: 'format-text',
  number: 'numeric',
  date: 'calendar-outline',
  choice: 'format-list-bulleted',
};

export function FieldsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const file = useLibraryFile(id);
  if (file?.editable) return <FileFields file={file} />;
  return (
    <ScreenFrame title={t('fields:title')} subtitle={file?.name}>
      <EmptyState
        icon={file ? 'lock-outline' : 'file-question-outline'}
        title={t('fields:unavailable')}
        message={t(file ? 'files:errors.readOnly' : 'files:errors.gone')}
      />
    </ScreenFrame>
  );
}

function FileFields({ file }: { file: GeoFile }): ReactElement {
  const { t } = useTranslation('fields');
  const [editing, setEditing] = useState<{ field?: MetaField }>();
  const [deleting, setDeleting] = useState<{ field: MetaField; valueCount: number }>();

  const askToDelete = (field: MetaField): Promise<void> =>
    attempt(async () =>
      setDeleting({ field, valueCount: totalOf(await loadFieldValues(file.id, field.key)) }),
    );

  return (
    <ScreenFrame
      title={t('title')}
      subtitle={file.name}
      footer={
        <ActionButton
          mode="contained"
          icon="plus"
          label={t('add')}
          onPress={() => setEditing({})}
        />
      }
    >
      {file.metadataSchema.length === 0 ? (
        <EmptyState icon="form-textbox" title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <FlatList
          data={file.metadataSchema}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: field }) => (
            <ListRow
              icon={TYPE_ICONS[field.type]}
              label={field.label}
              description={[t(`types.${field.type}`), field.options.join(', ')]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => setEditing({ field })}
              trailing={
                <IconAction
                  icon="delete-outline"
                  label={t('deleteNamed', { name: field.label })}
                  onPress={() => askToDelete(field)}
                />
              }
            />
          )}
        />
      )}
      {editing && <FieldDialog file={file} {...editing} onDismiss={() => setEditing(undefined)} />}
      {deleting && (
        <DeleteFieldDialog
          fileId={file.id}
          {...deleting}
          onDismiss={() => setDeleting(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
