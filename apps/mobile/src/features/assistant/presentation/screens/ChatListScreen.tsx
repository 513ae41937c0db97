import { EmptyState, IconButton, open, PageList, Screen } from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { recentActivity, type Activity } from '../../domain/activity';
import { t } from '../../strings';
import { ConversationRow, ReviewRow } from '../components/ActivityRows';
import { AiUnavailable, AiUnavailableNotice } from '../components/AiGate';
import { useAiAccess } from '../hooks/useAiAccess';

const renderItem = ({ row, at }: Activity) =>
  'kind' in row ? <ReviewRow review={row} /> : <ConversationRow conversation={row} at={at} />;

export function ChatListScreen() {
  const items = recentActivity(usePortfolio());
  const access = useAiAccess();
  const isOffered = access === 'allowed' || access === 'unasked';
  const isSetUp = access !== 'notSetUp';
  const start = { label: t('list.new'), onPress: () => open('/conversations/new'), online: true };

  return (
    <Screen
      large
      title={t('list.title')}
      actions={isOffered && items.length > 0 && <IconButton icon="create-outline" {...start} />}
    >
      <PageList
        items={items}
        keyOf={({ row }) => row.id}
        shapeOf={({ row }) => ('kind' in row ? 'review' : 'conversation')}
        renderItem={renderItem}
        header={!isOffered && items.length > 0 && <AiUnavailableNotice isSetUp={isSetUp} />}
        empty={
          isOffered ? (
            <EmptyState
              icon="chatbubbles"
              title={t('list.emptyTitle')}
              help={t('list.emptyHelp')}
              action={start}
            />
          ) : (
            <AiUnavailable isSetUp={isSetUp} />
          )
        }
      />
    </Screen>
  );
}
