import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countFilesWithin, type LibraryEntry } from '@core/folders/folderViews';
import type { GeoFile, LibraryFolder } from '@core/model/library';
import { useBackupStore } from '@state/backupStore';
import { copyAsEditable } from '@state/copyActions';
import { exportAsZip } from '@state/exportActions';
import { useLibrary } from '@state/libraryContents';
import { selectExtendedOn, usePreferences } from '@state/preferencesStore';
import { ActionSheet, type SheetAction } from '@ui/kit';

import type { Panel } from './panelTypes';
import { useFileSummary } from './useFileSummary';

type PanelSetter = (panel: Panel | null) => void;

function useSignedIn(): boolean {
  return useBackupStore((backup) => backup.access === 'signedIn');
}

function listHousekeeping(entry: LibraryEntry, t: TFunction, onPanel: PanelSetter): SheetAction[] {
  return [
    {
      icon: 'pencil-outline',
      label: t('library:actions.rename'),
      onPress: () => onPanel({ kind: 'rename', entry }),
    },
    {
      icon: 'folder-move-outline',
      label: t('library:actions.move'),
      onPress: () => onPanel({ kind: 'move', entry }),
    },
    {
      icon: 'trash-can-outline',
      label: t('delete'),
      destructive: true,
      onPress: () => onPanel({ kind: 'delete', entry }),
    },
  ];
}

export function FileOptions(props: { file: GeoFile; onPanel: PanelSetter }): ReactElement {
  const { file, onPanel } = props;
  const { t } = useTranslation();
  const summarise = useFileSummary();
  const extended = usePreferences(selectExtendedOn);
  const signedIn = useSignedIn();
  return (
    <ActionSheet
      title={file.name}
      subtitle={summarise(file)}
      onDismiss={() => onPanel(null)}
      actions={[
        {
          icon: 'format-list-bulleted',
          label: t('library:actions.features'),
          onPress: () => router.push(`/file/${file.id}`),
        },
        {
          icon: 'tray-arrow-up',
          label: t('library:actions.export'),
          onPress: () => onPanel({ kind: 'export', file, destination: 'save' }),
        },
        {
          icon: 'share-variant-outline',
          label: t('share'),
          onPress: () => onPanel({ kind: 'export', file, destination: 'share' }),
        },
        !file.editable && {
          icon: 'content-copy',
          label: t('library:actions.copyAsKml'),
          description: t('library:actions.copyAsKmlNote'),
          onPress: () => copyAsEditable(file),
        },
        file.editable &&
          extended && {
            icon: 'form-textbox',
            label: t('library:actions.fields'),
            onPress: () => router.push(`/file/${file.id}/fields`),
          },
        signedIn && {
          icon: 'history',
          label: t('library:actions.history'),
          onPress: () => router.push(`/backup/history/${file.id}`),
        },
        ...listHousekeeping(file, t, onPanel),
      ]}
    />
  );
}

export function FolderOptions(props: {
  folder: LibraryFolder;
  onPanel: PanelSetter;
}): ReactElement {
  const { folder, onPanel } = props;
  const { t } = useTranslation();
  const zip = useZipAction(folder);
  return (
    <ActionSheet
      title={folder.name}
      onDismiss={() => onPanel(null)}
      actions={[zip, ...listHousekeeping(folder, t, onPanel)]}
    />
  );
}

interface LibraryOptionsProps {
  /** The folder on screen. */
  folder: LibraryFolder | null;
  onMerge: () => void;
  onDismiss: () => void;
}

export function LibraryOptions({ folder, onMerge, onDismiss }: LibraryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const canMerge = useLibrary(({ files }) => files.filter((file) => file.editable).length >= 2);
  const zip = useZipAction(folder);
  const signedIn = useSignedIn();
  return (
    <ActionSheet
      title={folder?.name ?? t('library:title')}
      onDismiss={onDismiss}
      actions={[
        {
          icon: 'call-merge',
          label: t('library:actions.mergeFiles'),
          description: canMerge ? undefined : t('library:actions.mergeNote'),
          disabled: !canMerge,
          onPress: onMerge,
        },
        zip,
        signedIn && {
          icon: 'delete-restore',
          label: t('library:actions.deleted'),
          onPress: () => router.push('/backup/deleted'),
        },
      ]}
    />
  );
}

function useZipAction(folder: LibraryFolder | null): SheetAction {
  const { t } = useTranslation();
  const count = useLibrary(({ folders, files }) =>
    folder ? (countFilesWithin(folders, files).get(folder.id) ?? 0) : files.length,
  );
  return {
    icon: 'folder-zip-outline',
    label: t(folder ? 'library:actions.zip' : 'library:actions.zipLibrary'),
    description: t('library:fileCount', { count }),
    disabled: count === 0,
    onPress: () => exportAsZip(folder?.id ?? null, folder?.name ?? t('library:title')),
  };
}
