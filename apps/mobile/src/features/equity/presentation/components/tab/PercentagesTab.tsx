import {
  Button,
  confirm,
  Notice,
  open,
  PageList,
  Section,
  useTask,
  type EntityTabProps,
} from '@/components';
import { saveChanges } from '@/infrastructure/store';
import { linkIn } from '../../../domain/links';
import { listItems } from '../../../domain/list-items';
import { t } from '../../../strings';
import { useCapTableView } from '../../hooks/useCapTableView';
import { ListRow } from './ListRow';
import { OwnershipCard } from './OwnershipCard';
import { AsOfBar } from './ViewControls';

/** An LLC whose owners are plain percentages: the same ledger, with no unit in sight. */
export function PercentagesTab({ records, header }: EntityTabProps) {
  const state = useCapTableView(records);
  const { run, busy, error } = useTask();

  async function switchToUnits() {
    const question = { title: t('ownership.useUnitsTitle'), message: t('ownership.useUnitsHelp') };
    if (!(await confirm({ ...question, confirmLabel: t('ownership.useUnits') }))) return;
    const { id } = records.shareClasses.find(({ isPercentage }) => isPercentage)!;
    const fields = { isPercentage: false, name: t('defaultClass.llc') };
    await saveChanges([{ op: 'update', type: 'shareClasses', id, fields }]);
  }

  return (
    <PageList
      items={listItems({ ...state, view: 'ledger' })}
      keyOf={(item) => item.key}
      renderItem={(item) => <ListRow state={state} item={item} />}
      header={
        <>
          {header}
          <AsOfBar state={state}>
            <Button
              compact
              online
              icon="create-outline"
              label={t('ownership.edit')}
              onPress={() => open(linkIn(records, 'owners'))}
            />
          </AsOfBar>
          <OwnershipCard state={state} />
          <Section title={t('ownership.changes')} />
        </>
      }
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          <Button
            variant="ghost"
            online
            busy={busy}
            label={t('ownership.useUnits')}
            onPress={() => run(switchToUnits)}
          />
        </>
      }
    />
  );
}
