import { formatDate, formatMoney, formatNumber } from '@entitybook/core/common';
import { deadlineFeed, DUE_SOON_DAYS, type Deadline } from '@entitybook/core/deadlines';
import { Button, Column, open, RowCard, Section, StatCard, StatGrid, Strip } from '@/components';
import { DeadlineCard } from '@/components/deadline';
import { RemindersBanner } from '@/features/reminders';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { amountToPay, PAYMENT_HORIZON_DAYS, stripOrder } from '../../domain/summary';
import { t } from '../../strings';

const MOST_CARDS = 8;

const openDeadlines = () => open('/deadlines');

function DueSoon({ feed }: { feed: readonly Deadline[] }) {
  const due = stripOrder(feed, useToday());
  const [next] = feed;
  return (
    <Section
      title={t('dueSoon.title')}
      action={next && { label: t('dueSoon.all'), onPress: openDeadlines }}
    >
      {due.length === 0 ? (
        <RowCard
          icon="checkmark-circle"
          tone="success"
          title={t('dueSoon.none', { days: DUE_SOON_DAYS })}
          meta={next && t('dueSoon.next', { title: next.title, date: formatDate(next.date) })}
        />
      ) : due.length === 1 ? (
        <DeadlineCard deadline={due[0]!} alone />
      ) : (
        <Strip>
          {due.slice(0, MOST_CARDS).map((deadline) => (
            <DeadlineCard key={deadline.id} deadline={deadline} />
          ))}
          {due.length > MOST_CARDS && (
            <Column style={{ justifyContent: 'center' }}>
              <Button
                variant="secondary"
                label={t('dueSoon.more', { count: due.length - MOST_CARDS })}
                onPress={openDeadlines}
              />
            </Column>
          )}
        </Strip>
      )}
    </Section>
  );
}

/** The stat cards and the "Due soon" strip. */
export function Dashboard() {
  const portfolio = usePortfolio();
  const today = useToday();
  const feed = deadlineFeed(portfolio, today);
  const live = portfolio.entities.filter(({ entity }) => entity.status !== 'dissolved');
  return (
    <>
      <StatGrid>
        <StatCard
          icon="git-network"
          tone="accent"
          label={t('stats.entities')}
          value={formatNumber(live.length)}
          caption={t('stats.entitiesCaption')}
          onPress={() => open('/ownership')}
        />
        <StatCard
          icon="cash"
          tone="success"
          label={t('stats.toPay')}
          value={formatMoney(amountToPay(feed, today))}
          caption={t('stats.toPayCaption', { days: PAYMENT_HORIZON_DAYS })}
          onPress={openDeadlines}
        />
      </StatGrid>
      <DueSoon feed={feed} />
      <RemindersBanner />
    </>
  );
}
