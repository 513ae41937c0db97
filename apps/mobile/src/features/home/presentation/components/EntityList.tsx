import { DisclosureToggle, EmptyState, PageList, SearchBar, Section } from '@/components';
import { usePortfolio } from '@/infrastructure/store';
import { t } from '../../strings';
import { DISSOLVED_TOGGLE, useEntityList } from '../hooks/useEntityList';
import { Dashboard } from './Dashboard';
import { EntityCard } from './EntityCard';
import { EntityFilters } from './EntityFilters';
import { Shortcuts } from './Shortcuts';

/** Home with something in it. While a search is typed, its results have the page to themselves. */
export function EntityList() {
  const { items, query, isSearching, narrow, clear, fold } = useEntityList();
  const hasSeveral = usePortfolio().entities.length > 1;
  return (
    <PageList
      items={items}
      keyOf={(item) => (item === DISSOLVED_TOGGLE ? item : item.records.entity.id)}
      shapeOf={(item) => typeof item}
      header={
        <>
          <SearchBar
            label={t('search')}
            value={query.text ?? ''}
            onChange={(text) => narrow({ text })}
          />
          {!isSearching && <Dashboard />}
          <Section title={isSearching ? t('list.found', { count: items.length }) : t('list.title')}>
            {hasSeveral && <EntityFilters query={query} narrow={narrow} />}
          </Section>
        </>
      }
      renderItem={(item) =>
        item === DISSOLVED_TOGGLE ? (
          <DisclosureToggle
            label={t('list.dissolved', { count: fold.count })}
            open={fold.open}
            onPress={fold.toggle}
          />
        ) : (
          <EntityCard {...item} />
        )
      }
      empty={
        <EmptyState
          icon="search"
          title={t('list.none.title')}
          help={t('list.none.help')}
          action={{ label: t('list.none.clear'), onPress: clear }}
        />
      }
      footer={!isSearching && <Shortcuts />}
    />
  );
}
