import { searchEntities, type EntityQuery, type SearchResult } from '@entitybook/core/entities';
import { useState } from 'react';
import { usePortfolio } from '@/infrastructure/store';

export const DISSOLVED_TOGGLE = 'dissolved';
export type ListItem = SearchResult | typeof DISSOLVED_TOGGLE;

const isDissolved = ({ records }: SearchResult) => records.entity.status === 'dissolved';

/** The entities that match the search and the filters. Dissolved ones fold away until asked for. */
export function useEntityList() {
  const portfolio = usePortfolio();
  const [query, setQuery] = useState<EntityQuery>({});
  const [showsDissolved, setShowsDissolved] = useState(false);

  const results = searchEntities(portfolio, query);
  const isSearching = Boolean(query.text?.trim());
  const live = results.filter((result) => !isDissolved(result));
  const dissolved = results.filter(isDissolved);
  const folds = !isSearching && live.length > 0 && dissolved.length > 0;
  const items: ListItem[] = folds
    ? [...live, DISSOLVED_TOGGLE, ...(showsDissolved ? dissolved : [])]
    : results;

  return {
    items,
    query,
    isSearching,
    narrow: (change: EntityQuery) => setQuery({ ...query, ...change }),
    clear: () => setQuery({}),
    fold: {
      count: dissolved.length,
      open: showsDissolved,
      toggle: () => setShowsDissolved(!showsDissolved),
    },
  };
}
