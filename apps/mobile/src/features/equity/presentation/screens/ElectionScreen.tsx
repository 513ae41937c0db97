import { deadlineWorking, isRunning } from '@entitybook/core/equity';
import {
  Button,
  Card,
  Footer,
  NotAdvice,
  open,
  Page,
  RowGroup,
  Screen,
  Section,
  showWorking,
} from '@/components';
import { equityTabOf, linkIn } from '../../domain/links';
import { stringsFor } from '../../strings';
import { electionScreen, type ElectionScreenProps } from '../components/election/electionScreen';
import { IncomeSection } from '../components/election/IncomeSection';
import { StatusCard } from '../components/election/StatusCard';
import { Timeline } from '../components/election/Timeline';
import { GrantRow } from '../components/rows';

function ElectionDetail({ records, election }: ElectionScreenProps) {
  const t = stringsFor(records);
  const go = (path: string) => () => open(linkIn(records, `elections/${election.id}/${path}`));
  const override = { label: t('timeline.override'), online: true, onPress: go('edit?overrides=1') };
  const explain = () => showWorking(deadlineWorking(election), override);
  const prepare = {
    label: t('election.prepare'),
    icon: 'document-text-outline',
    onPress: go('statement'),
  } as const;
  const canStillFile = isRunning(election.state);
  return (
    <Screen
      title={t('election.for', { name: election.holderName })}
      subtitle={`${t('election.covers', { count: election.shares })} · ${records.entity.name}`}
      backTo={equityTabOf(records)}
    >
      <Page>
        <StatusCard records={records} election={election} />
        <Section
          title={t('timeline.title')}
          action={{ label: t('timeline.working'), onPress: explain }}
        >
          <Card>
            <Timeline election={election} />
            <Button
              variant="secondary"
              compact
              online
              icon="create-outline"
              label={t('election.edit')}
              onPress={go('edit')}
            />
          </Card>
        </Section>
        <IncomeSection records={records} election={election} />
        <Section title={t('add.grant')}>
          <RowGroup>
            <GrantRow records={records} grant={election.grant} />
          </RowGroup>
        </Section>
        {!canStillFile && <Button variant="ghost" {...prepare} />}
        <NotAdvice />
      </Page>
      {canStillFile && (
        <Footer>
          <Button {...prepare} />
        </Footer>
      )}
    </Screen>
  );
}

export const ElectionScreen = electionScreen(ElectionDetail);
