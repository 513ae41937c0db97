import { field, type IsoDate } from '@entitybook/core/common';
import {
  ELECTION_OUTCOMES,
  electionDates,
  electionStatus,
  isRunning,
} from '@entitybook/core/equity';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { choicesOf, DateField, Inline, SelectField, Text, Toggle } from '@/components';
import { useToday } from '@/infrastructure/store';
import { t } from '../../../strings';
import { datesLine, StateChip } from './status';

const realDate = field.date();
const dateIn = (typed: unknown) => realDate.safeParse(typed).data ?? null;

interface FiledFieldsProps {
  transferDate: IsoDate;
  /** When the grant or exercise was entered; now, if it is new. */
  createdAt?: string;
  /** Asks for the date at once, with none suggested. */
  wasFiled?: boolean;
}

/** The countdown and the "83(b) filed" toggle, for a form of a grant or an exercise. */
export function FiledFields({ transferDate, createdAt, wasFiled = false }: FiledFieldsProps) {
  const today = useToday();
  const { setValue } = useFormContext();
  const [typed, election83bOutcome, lastDay] = useWatch({
    name: ['election83bFiled', 'election83bOutcome', 'election83bLastDay'],
  });
  // Its own state, so that clearing the date to type another does not hide the field.
  const [isFiled, setFiled] = useState(wasFiled || Boolean(typed));
  const filed = dateIn(typed);
  const dates = electionDates(transferDate, dateIn(lastDay));
  const facts = { election83bFiled: filed, election83bOutcome, createdAt: createdAt ?? today };
  const clock = { ...dates, ...electionStatus(dates, facts, today) };
  const hasOutcome = !isFiled && (!isRunning(clock.state) || Boolean(election83bOutcome));

  const toggle = (isOn: boolean) => {
    setFiled(isOn);
    setValue('election83bFiled', isOn ? today : null, { shouldDirty: true });
  };

  return (
    <>
      <Inline wrap>
        <StateChip clock={clock} />
        <Text variant="meta">{datesLine(clock, filed)}</Text>
      </Inline>
      <Toggle label={t('election.filed')} value={isFiled} onChange={toggle} />
      {isFiled && (
        <DateField
          name="election83bFiled"
          label={t('election.filedDate')}
          help={t('election.filedDateHelp')}
          warning={filed && filed > today ? t('election.filedInFuture') : null}
        />
      )}
      {hasOutcome && (
        <SelectField
          clearable
          name="election83bOutcome"
          label={t('election.outcome')}
          choices={choicesOf(ELECTION_OUTCOMES, (each) => t(`election.outcomes.${each}`))}
        />
      )}
    </>
  );
}
