import { deadlineFeed } from '@entitybook/core/deadlines';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { saveCalendar } from '../../data/files';

/** The open dates of one entity, or all of them, and a way to save them as an `.ics` file. */
export function useCalendarExport(entityId?: string) {
  const portfolio = usePortfolio();
  const feed = deadlineFeed(portfolio, useToday());
  const deadlines = entityId ? feed.filter((deadline) => deadline.entityId === entityId) : feed;
  return { count: deadlines.length, save: () => saveCalendar(portfolio, deadlines) };
}
