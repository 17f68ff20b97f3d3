import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { signInLanguageSchema } from '@core/backupApi/signIn';
import { requestSignIn, signOut } from '@state/backupAccount';
import { setServerAddress } from '@state/backupAddress';
import { attempt } from '@state/noticeStore';
import { usePreferences } from '@state/preferencesStore';
import {
  ActionButton,
  ListRow,
  PromptDialog,
  RowGroup,
  ScreenFrame,
  SectionHeading,
  TextField,
} from '@ui/kit';

import { SummaryCard } from './SummaryCard';
import { useFieldForm } from './useFieldForm';

/** `expiredEmail` is the account whose token the server no longer takes. */
export function EmailStep({ expiredEmail }: { expiredEmail?: string }): ReactElement {
  const { t, i18n } = useTranslation(['backup', 'common']);
  const serverUrl = usePreferences((state) => state.serverUrl);
  const [editingServer, setEditingServer] = useState(false);
  const form = useFieldForm(
    (email) => requestSignIn(email, signInLanguageSchema.parse(i18n.language)),
    expiredEmail,
  );
  const expired = expiredEmail !== undefined;

  return (
    <ScreenFrame scroll title={t('title')}>
      <SummaryCard
        icon={expired ? 'cloud-alert-outline' : 'cloud-upload-outline'}
        urgent={expired}
        title={expired ? t('status.expired') : t('signIn.title')}
      >
        <Text variant="bodyLarge">{expired ? t('signIn.expired') : t('signIn.message')}</Text>
        {serverUrl ? (
          <>
            <TextField
              {...form.field}
              label={t('signIn.email')}
              hint={t('signIn.emailHint')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="send"
            />
            <ActionButton
              mode="contained"
              label={t('signIn.send')}
              busy={form.busy}
              onPress={form.submit}
            />
          </>
        ) : (
          <ActionButton
            mode="contained"
            label={t('server.set')}
            onPress={() => setEditingServer(true)}
          />
        )}
        {expired && <ActionButton label={t('account.signOut')} onPress={() => attempt(signOut)} />}
      </SummaryCard>
      <SectionHeading title={t('server.title')} />
      <RowGroup>
        <ListRow
          icon="server-outline"
          label={t('server.address')}
          description={serverUrl || t('server.none')}
          endIcon="pencil-outline"
          onPress={() => setEditingServer(true)}
        />
      </RowGroup>
      {editingServer && (
        <PromptDialog
          title={t('server.title')}
          message={t('server.message')}
          label={t('server.address')}
          initialValue={serverUrl}
          confirmLabel={t('common:save')}
          inputProps={{
            inputMode: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
            placeholder: 'https://',
          }}
          onSubmit={setServerAddress}
          onDismiss={() => setEditingServer(false)}
        />
      )}
    </ScreenFrame>
  );
}
