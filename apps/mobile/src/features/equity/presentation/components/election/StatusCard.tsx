import { daysBetween, formatDate } from '@entitybook/core/common';
import { ELECTION_OUTCOMES, isRunning, type Election } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import {
  Button,
  Card,
  Column,
  confirm,
  IconTile,
  Inline,
  Notice,
  open,
  ProgressBar,
  Text,
  Toggle,
  useTask,
} from '@/components';
import { useToday } from '@/infrastructure/store';
import { saveElection } from '../../../data/save';
import { linkIn } from '../../../domain/links';
import { stringsFor } from '../../../strings';
import { datesLine, stateLabel, toneOf } from './status';

/** The countdown, the filed toggle, and the question that a clock which ran out asks. */
export function StatusCard({ records, election }: { records: EntityRecords; election: Election }) {
  const t = stringsFor(records);
  const today = useToday();
  const { run, error } = useTask();
  const { state, transferDate, day30, lastTimelyDay } = election;
  const filed = election.row.election83bFiled;
  const tone = toneOf(election);
  const isAsking = election.needsAttention && !isRunning(state);
  const answers = isAsking ? ELECTION_OUTCOMES : isRunning(state) ? (['declined'] as const) : [];

  async function setFiled(isFiled: boolean) {
    const question = filed && {
      title: t('election.unfileTitle'),
      message: t('election.unfileHelp', { date: formatDate(filed) }),
      confirmLabel: t('election.unfile'),
    };
    if (question && !(await confirm(question))) return;
    await saveElection(election, { election83bFiled: isFiled ? today : null });
  }

  return (
    <Card tone={election.isUrgent ? 'danger' : undefined}>
      <Inline gap="md">
        <IconTile name="timer-outline" tone={tone} size={56} />
        <Column gap="none" grow>
          <Text variant="figure" tone={tone}>
            {isAsking && state === 'unknown' ? t('election.ask') : stateLabel(election)}
          </Text>
          <Text variant="meta">{datesLine(election, filed)}</Text>
        </Column>
      </Inline>
      {isRunning(state) && (
        <ProgressBar
          label={t('election.elapsed')}
          tone={tone}
          fraction={daysBetween(transferDate, today) / daysBetween(transferDate, day30)}
        />
      )}
      {(state === 'missed' || state === 'filed_late') && (
        <Text variant="meta">{t('election.missedHelp')}</Text>
      )}
      {isAsking ? (
        <>
          <Text>{t('election.askHelp', { date: formatDate(lastTimelyDay) })}</Text>
          <Button
            compact
            online
            label={t('election.wasFiled')}
            onPress={() => open(linkIn(records, `elections/${election.id}/edit?filed=1`))}
          />
        </>
      ) : (
        <Toggle
          online
          label={t('election.filed')}
          value={filed !== null}
          onChange={(isOn) => run(() => setFiled(isOn))}
        />
      )}
      {answers.map((outcome) => (
        <Button
          key={outcome}
          compact
          online
          variant={isAsking ? 'secondary' : 'ghost'}
          label={t(`election.outcomes.${outcome}`)}
          onPress={() => run(() => saveElection(election, { election83bOutcome: outcome }))}
        />
      ))}
      {error && <Notice tone="danger" message={error} />}
    </Card>
  );
}
