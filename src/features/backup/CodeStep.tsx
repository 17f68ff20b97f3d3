import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { signInLanguageSchema } from '@core/backupApi/signIn';
import { cancelSignIn, redeemCode, requestSignIn } from '@state/backupAccount';
import { attempt, showNotice } from '@state/noticeStore';
import { ActionButton, ScreenFrame, TextField } from '@ui/kit';
import { spacing } from '@ui/theme';

import { SummaryCard } from './SummaryCard';
import { useBusy } from './useBusy';
import { useFieldForm } from './useFieldForm';

export function CodeStep({ email }: { email: string }): ReactElement {
  const { t, i18n } = useTranslation('backup');
  const form = useFieldForm(redeemCode);
  const [resending, run] = useBusy();

  async function resend(): Promise<void> {
    await requestSignIn(email, signInLanguageSchema.parse(i18n.language));
    showNotice('backup:signIn.resent');
  }

  return (
    <ScreenFrame scroll title={t('title')}>
      <SummaryCard icon="email-outline" title={t('signIn.checkMail')} subtitle={email}>
        <Text variant="bodyLarge">{t('signIn.mailed')}</Text>
        <TextField
          {...form.field}
          label={t('signIn.code')}
          hint={t('signIn.codeHint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          returnKeyType="done"
        />
        <ActionButton
          mode="contained"
          label={t('signIn.submit')}
          busy={form.busy}
          onPress={form.submit}
        />
      </SummaryCard>
      <View style={styles.others}>
        <ActionButton label={t('signIn.resend')} busy={resending} onPress={() => run(resend)} />
        <ActionButton label={t('signIn.otherEmail')} onPress={() => attempt(cancelSignIn)} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ others: { padding: spacing.md } });
