import { formatNumber } from '@entitybook/core/common';
import { canUsePercentages } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import {
  Button,
  Card,
  Column,
  DateField,
  EmptyState,
  FieldShell,
  FormScreen,
  IconButton,
  Inline,
  NumberField,
  ProgressBar,
  replaceWith,
  Screen,
  SelectField,
  Text,
  TextField,
  WithEntity,
} from '@/components';
import { entityLink, tabLink } from '@/features/entities';
import { ME } from '../../domain/owner-entries';
import { useOwnersForm } from '../hooks/useOwnersForm';
import { t } from '../../strings';

function Total({ total }: Pick<ReturnType<typeof useOwnersForm>, 'total'>) {
  const gap = { percent: `${formatNumber(total.minus(100).abs())}%` };
  const tone = total.eq(100) ? 'success' : total.gt(100) ? 'danger' : 'warning';
  return (
    <FieldShell
      name="total"
      help={total.eq(100) ? undefined : t(total.gt(100) ? 'form.over' : 'form.left', gap)}
    >
      <Inline spread>
        <Text variant="label">{t('form.total')}</Text>
        <Text variant="strong" tone={tone}>{`${formatNumber(total)}%`}</Text>
      </Inline>
      <ProgressBar label={t('form.total')} fraction={total.div(100).toNumber()} tone={tone} />
    </FieldShell>
  );
}

function OwnersForm({ records }: { records: EntityRecords }) {
  const { form, rows, choices, total, add, remove, isFirstEntry, save } = useOwnersForm(records);
  return (
    <FormScreen
      form={form}
      title={t('owners.title')}
      subtitle={records.entity.name}
      backTo={entityLink(records.entity.id)}
      onSubmit={save}
    >
      {rows.map(({ key, who, asksName }, index) => {
        const numbered = { number: index + 1 };
        return (
          <Card key={key}>
            <SelectField
              name={`owners.${index}.who`}
              label={t('form.owner', numbered)}
              choices={choices}
            />
            {asksName && (
              <TextField
                name={`owners.${index}.name`}
                kind="name"
                label={t(who === ME ? 'form.myName' : 'form.name', numbered)}
              />
            )}
            <Inline style={{ alignItems: 'flex-end' }}>
              <Column grow>
                <NumberField
                  name={`owners.${index}.percent`}
                  kind="percent"
                  label={t('form.percent', numbered)}
                  selectTextOnFocus
                />
              </Column>
              {rows.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  tone="danger"
                  label={t('form.remove', numbered)}
                  onPress={() => remove(index)}
                />
              )}
            </Inline>
          </Card>
        );
      })}
      <Button variant="secondary" compact icon="add" label={t('form.add')} onPress={add} />
      <Total total={total} />
      <DateField
        name="date"
        label={t('form.date')}
        help={t(isFirstEntry ? 'form.firstDateHelp' : 'form.laterDateHelp')}
      />
    </FormScreen>
  );
}

function KeptInCapTable({ records: { entity } }: { records: EntityRecords }) {
  const action = {
    label: t('form.hasShares.action'),
    onPress: () => replaceWith(tabLink(entity.id, 'equity')),
  };
  return (
    <Screen title={t('owners.title')} subtitle={entity.name} backTo={entityLink(entity.id)}>
      <EmptyState
        icon="pie-chart"
        title={t('form.hasShares.title')}
        help={t('form.hasShares.help')}
        action={action}
      />
    </Screen>
  );
}

export const OwnersFormScreen = () => (
  <WithEntity>
    {(records) =>
      canUsePercentages(records) ? (
        <OwnersForm records={records} />
      ) : (
        <KeptInCapTable records={records} />
      )
    }
  </WithEntity>
);
