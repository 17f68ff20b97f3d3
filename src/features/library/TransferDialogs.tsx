import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportQuestion } from '@state/importActions';
import { useTransferJob, type TransferJob } from '@state/transferJobs';
import { ActionButton, DialogFrame, ProgressDialog } from '@ui/kit';

import { ImportReport } from './ImportReport';
import { useImportReport } from './startImport';

/** A job that ends sooner never flashes a dialog. */
const PATIENCE_MS = 200;

export function TransferDialogs(): ReactElement | null {
  const { t } = useTranslation();
  const { job } = useTransferJob();
  const { clash } = useImportQuestion();
  const { outcomes } = useImportReport();

  if (clash) {
    const { name, answer } = clash;
    return (
      <DialogFrame
        stacked
        title={t('library:clash.title', { name })}
        message={t('library:clash.message')}
        onDismiss={() => answer('skip')}
        actions={
          <>
            <ActionButton label={t('library:clash.skip')} onPress={() => answer('skip')} />
            <ActionButton
              destructive
              label={t('library:clash.replace')}
              onPress={() => answer('replace')}
            />
            <ActionButton
              mode="contained"
              label={t('library:clash.keepBoth')}
              onPress={() => answer('keepBoth')}
            />
          </>
        }
      />
    );
  }
  if (job) return <JobProgress job={job} />;
  if (outcomes.length === 0) return null;
  return (
    <ImportReport
      outcomes={outcomes}
      onDismiss={() => useImportReport.setState({ outcomes: [] })}
    />
  );
}

function JobProgress({ job }: { job: TransferJob }): ReactElement | null {
  const { t } = useTranslation();
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!due) return null;
  return (
    <ProgressDialog
      title={t(`library:job.${job.kind}`)}
      label={job.step ? t('library:job.step', { name: job.name, ...job.step }) : job.name}
      fraction={job.fraction}
      onCancel={job.cancel}
    />
  );
}
