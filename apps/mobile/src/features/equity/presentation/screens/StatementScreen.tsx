import { field, formatMoney, indexById } from '@entitybook/core/common';
import {
  electionIncome,
  electionStatement,
  isRunning,
  usualRestrictions,
  type StatementDetails,
} from '@entitybook/core/equity';
import { useState } from 'react';
import { z } from 'zod';
import {
  Fact,
  FormScreen,
  NotAdvice,
  Notice,
  open,
  RowGroup,
  TextField,
  useZodForm,
} from '@/components';
import { safeFileName, saveFile } from '@/infrastructure/files';
import { makePdf } from '@/infrastructure/pdf';
import { useIsReadOnly, useToday } from '@/infrastructure/store';
import { saveElection } from '../../data/save';
import { linkIn } from '../../domain/links';
import { t } from '../../strings';
import { electionScreen, type ElectionScreenProps } from '../components/election/electionScreen';

const detailsSchema = z.object({
  address: field.optional(field.text(500)),
  restrictions: field.text(2_000),
});

function StatementForm({ records, election }: ElectionScreenProps) {
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const [missing, setMissing] = useState('');
  const { holderName: name, grant, row } = election;
  const amounts = electionIncome(records, election);
  const form = useZodForm(detailsSchema, {
    address: indexById(records.members).get(grant.memberId)?.address,
    restrictions: usualRestrictions(records, election),
  });

  async function make(details: StatementDetails) {
    const { bytes, missingCharacters } = await makePdf(
      electionStatement(records, election, details),
    );
    await saveFile({
      name: safeFileName(t('statement.fileName', { name })),
      bytes,
      mimeType: 'application/pdf',
    });
    if (isRunning(election.state) && !row.election83bPrepared && !isReadOnly) {
      await saveElection(election, { election83bPrepared: today });
    }
    setMissing(missingCharacters.join(' '));
    if (missingCharacters.length > 0) return false;
  }

  return (
    <FormScreen
      form={form}
      online={false}
      title={t('statement.title')}
      subtitle={t('election.for', { name })}
      backTo={linkIn(records, `elections/${election.id}`)}
      submitLabel={t('statement.submit')}
      onSubmit={make}
    >
      <Notice message={t('statement.help')} />
      {missing !== '' && (
        <Notice tone="danger" message={t('statement.missing', { characters: missing })} />
      )}
      <RowGroup>
        <Fact
          label={t('statement.value')}
          value={amounts ? formatMoney(amounts.totalValue) : t('statement.blank')}
          detail={amounts?.fmvSource}
          onPress={() => open(linkIn(records, `elections/${election.id}/edit?overrides=1`))}
        />
        {amounts && <Fact label={t('statement.paid')} value={formatMoney(amounts.totalPaid)} />}
        {amounts && <Fact label={t('income.title')} value={formatMoney(amounts.income)} />}
      </RowGroup>
      <TextField
        name="address"
        lines={2}
        label={t('statement.address')}
        help={t('statement.addressHelp')}
      />
      <TextField
        name="restrictions"
        lines={7}
        label={t('statement.restrictions')}
        help={t('statement.restrictionsHelp')}
      />
      <NotAdvice />
    </FormScreen>
  );
}

export const StatementScreen = electionScreen(StatementForm);
