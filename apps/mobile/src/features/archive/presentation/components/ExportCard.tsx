import { useState } from 'react';
import { Button, Card, Notice, Text, Toggle, useTask } from '@/components';
import { LabelledProgress, LockedNotice, useVaultStatus } from '@/features/vault';
import { exportAccount } from '../../data/export';
import { t } from '../../strings';
import { useJob } from '../hooks/useJob';
import { LeftOutNotice } from './LeftOutNotice';

export function ExportCard() {
  const [decrypted, setDecrypted] = useState(false);
  const mustUnlock = useVaultStatus() !== 'open' && decrypted;
  const { run, busy, error } = useTask();
  const { start, progress, leftOut } = useJob();
  return (
    <Card>
      <Text tone="muted">{t('export.help')}</Text>
      <Toggle
        label={t('export.decrypt')}
        help={t(decrypted ? 'export.decryptOn' : 'export.decryptOff')}
        value={decrypted}
        onChange={setDecrypted}
        disabled={busy}
      />
      {progress && <LabelledProgress {...progress} />}
      {error && <Notice tone="danger" message={error} />}
      {leftOut && <Notice tone="success" message={t('export.done')} />}
      {leftOut && <LeftOutNotice documents={leftOut} />}
      {mustUnlock ? (
        <LockedNotice />
      ) : (
        <Button
          online
          icon="download-outline"
          label={t('export.submit')}
          busy={busy}
          onPress={() => run(() => start((job) => exportAccount(decrypted, job)))}
        />
      )}
    </Card>
  );
}
