import type { Deadline } from '@entitybook/core/deadlines';
import {
  EmptyState,
  Button,
  Inline,
  NotAdvice,
  Notice,
  PageList,
  RowGroup,
  Screen,
  Section,
} from '@/components';
import { DeadlineRow } from '@/components/deadline';
import { PickerChip } from '@/components/filters';
import { t } from '../../strings';
import { useDeadlineList } from '../hooks/useDeadlineList';

const renderItem = (item: string | Deadline) =>
  typeof item === 'string' ? (
    <Section quiet title={item} />
  ) : (
    <RowGroup>
      <DeadlineRow deadline={item} />
    </RowGroup>
  );

export function DeadlinesScreen() {
  const {
    hasDates,
    summary,
    items,
    entityFilter,
    kindFilter,
    clearFilters,
    exportCalendar,
    exportError,
  } = useDeadlineList();
  return (
    <Screen large title={t('title')} subtitle={summary}>
      <PageList
        items={items}
        keyOf={(item) => (typeof item === 'string' ? item : item.id)}
        shapeOf={(item) => typeof item}
        renderItem={renderItem}
        header={
          hasDates && (
            <>
              {exportError && <Notice tone="danger" message={exportError} />}
              <Inline wrap style={{ rowGap: 0 }}>
                <PickerChip label={t('filter.entity')} {...entityFilter} />
                <PickerChip label={t('filter.kind')} {...kindFilter} />
                <Button
                  variant="ghost"
                  compact
                  icon="share-outline"
                  label={t('calendar')}
                  onPress={exportCalendar}
                />
              </Inline>
            </>
          )
        }
        empty={
          hasDates ? (
            <EmptyState
              icon="funnel"
              title={t('noMatches.title')}
              help={t('noMatches.help')}
              action={{ label: t('noMatches.clear'), onPress: clearFilters }}
            />
          ) : (
            <EmptyState icon="calendar" title={t('empty.title')} help={t('empty.help')} />
          )
        }
        footer={items.length > 0 && <NotAdvice />}
      />
    </Screen>
  );
}
