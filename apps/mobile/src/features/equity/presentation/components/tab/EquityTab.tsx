import { canUsePercentages, hasUnits, usesPercentages } from '@entitybook/core/equity';
import {
  Button,
  choicesOf,
  EmptyState,
  open,
  Page,
  PageList,
  SearchBar,
  Segmented,
  type EntityTabProps,
} from '@/components';
import { linkIn } from '../../../domain/links';
import { listItems } from '../../../domain/list-items';
import { stringsFor } from '../../../strings';
import { useCapTableView, VIEWS } from '../../hooks/useCapTableView';
import { WaitingElections } from '../election/ElectionCard';
import { ListRow } from './ListRow';
import { PercentagesTab } from './PercentagesTab';
import { Summary } from './Summary';
import { AsOfBar, BasisPicker } from './ViewControls';

const LONGEST_UNSEARCHED_LIST = 12;

function FirstSteps({ records, header }: EntityTabProps) {
  const t = stringsFor(records);
  const step = (label: string, link: string) => ({
    label,
    online: true,
    onPress: () => open(link),
  });
  return (
    <Page>
      {header}
      <EmptyState
        icon="pie-chart-outline"
        title={t('empty.title')}
        help={t('empty.help')}
        action={step(t('empty.setUp'), linkIn(records, 'quick-setup'))}
      >
        {hasUnits(records) && canUsePercentages(records) && (
          <Button
            variant="secondary"
            {...step(t('empty.percentages'), linkIn(records, 'owners'))}
          />
        )}
        <Button
          variant="ghost"
          compact
          {...step(t('empty.shareClass'), linkIn(records, 'share-classes/new'))}
        />
        <Button
          variant="ghost"
          compact
          {...step(t('empty.import'), `/import?entityId=${records.entity.id}&kind=grants`)}
        />
      </EmptyState>
    </Page>
  );
}

function CapTableTab({ records, header }: EntityTabProps) {
  const t = stringsFor(records);
  const state = useCapTableView(records);
  const { view, query } = state;
  const isSearchable = records.grants.length > LONGEST_UNSEARCHED_LIST || query !== '';
  const empty =
    records.grants.length === 0
      ? { title: t('empty.grants'), help: t('empty.grantsHelp') }
      : { title: t('empty.nothing'), help: t('empty.nothingHelp') };
  return (
    <PageList
      items={listItems(state)}
      keyOf={(item) => item.key}
      shapeOf={() => view}
      renderItem={(item) => <ListRow state={state} item={item} />}
      empty={view === 'summary' ? undefined : <EmptyState icon="ribbon-outline" {...empty} />}
      header={
        <>
          {header}
          <WaitingElections records={records} />
          <Segmented
            label={t('views.label')}
            choices={choicesOf(VIEWS, (each) => t(`views.${each}`))}
            value={view}
            onChange={state.setView}
          />
          <AsOfBar state={state}>
            <Button
              compact
              online
              icon="add"
              label={t('add.grantAction')}
              onPress={() => open(linkIn(records, 'grants/new'))}
            />
          </AsOfBar>
          {view === 'summary' && <Summary state={state} />}
          {view === 'holders' && <BasisPicker state={state} />}
          {view !== 'summary' && isSearchable && (
            <SearchBar label={t('search')} value={query} onChange={state.setQuery} />
          )}
        </>
      }
    />
  );
}

export function EquityTab(props: EntityTabProps) {
  const { shareClasses, safes, valuations } = props.records;
  if (usesPercentages(props.records)) return <PercentagesTab {...props} />;
  const isEmpty = shareClasses.length + safes.length + valuations.length === 0;
  return isEmpty ? <FirstSteps {...props} /> : <CapTableTab {...props} />;
}
