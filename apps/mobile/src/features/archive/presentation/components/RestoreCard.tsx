import { formatDate, localDateOf } from '@entitybook/core/common';
import { passphraseSchema } from '@entitybook/core/vault';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import {
  Button,
  Card,
  Fact,
  Form,
  Notice,
  open,
  SecretField,
  Text,
  useZodForm,
} from '@/components';
import { blamingField, LabelledProgress, LockedNotice, useVaultStatus } from '@/features/vault';
import { usePortfolio } from '@/infrastructure/store';
import { needsPassphrase, restoreArchive, type ChosenArchive } from '../../data/restore';
import { t } from '../../strings';
import { useChosenArchive } from '../hooks/useChosenArchive';
import { useJob } from '../hooks/useJob';
import { LeftOutNotice } from './LeftOutNotice';
import { RecordCounts } from './RecordCounts';

const withPassphrase = z.object({ passphrase: passphraseSchema });
const withoutPassphrase = z.object({ passphrase: z.string().default('') });

function RestoreForm({ chosen, job }: { chosen: ChosenArchive; job: ReturnType<typeof useJob> }) {
  const { profile, exportedAt, records } = chosen.archive;
  const isEncrypted = needsPassphrase(chosen.archive);
  const form = useZodForm(isEncrypted ? withPassphrase : withoutPassphrase, { passphrase: '' });
  const restore = ({ passphrase }: { passphrase: string }) =>
    job
      .start((running) => restoreArchive(chosen, passphrase, running))
      .catch(blamingField('passphrase'));
  return (
    <Form online form={form} submitLabel={t('restore.submit')} onSubmit={restore}>
      <RecordCounts
        entities={records.entities.length}
        documents={records.documents.length}
        rows={sumBy(Object.values(records), (rows) => rows.length)}
      >
        <Fact label={t('restore.account')} value={profile.email} />
        <Fact label={t('restore.exported')} value={formatDate(localDateOf(new Date(exportedAt)))} />
      </RecordCounts>
      <LeftOutNotice title="restore.missing" documents={chosen.missing} />
      {isEncrypted && (
        <SecretField
          submits
          name="passphrase"
          label={t('restore.passphrase')}
          help={t('restore.passphraseHelp')}
        />
      )}
      {job.progress && <LabelledProgress {...job.progress} />}
    </Form>
  );
}

export function RestoreCard() {
  const entityCount = usePortfolio().entities.length;
  const isOpen = useVaultStatus() === 'open';
  const { chosen, refusal, choose } = useChosenArchive();
  const job = useJob();

  if (job.leftOut) {
    return (
      <Card>
        <Notice tone="success" message={t('restore.done', { count: entityCount })} />
        <LeftOutNotice documents={job.leftOut} />
        <Button label={t('restore.home')} onPress={() => open('/')} />
      </Card>
    );
  }
  if (entityCount > 0 && !job.progress) {
    return (
      <Card>
        <Text tone="muted">{t('restore.notEmpty')}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Text tone="muted">{t('restore.help')}</Text>
      {!isOpen && <LockedNotice />}
      {isOpen && chosen && <RestoreForm chosen={chosen} job={job} />}
      {refusal && <Notice tone="danger" message={refusal} />}
      {isOpen && !job.progress && (
        <Button
          online
          variant="secondary"
          icon="folder-open-outline"
          label={t(chosen ? 'restore.chooseAnother' : 'restore.choose')}
          onPress={choose}
        />
      )}
    </Card>
  );
}
