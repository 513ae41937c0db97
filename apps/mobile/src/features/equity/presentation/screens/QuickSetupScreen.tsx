import { formatDate, formatNumber, formatPrice } from '@entitybook/core/common';
import { electionDates } from '@entitybook/core/equity';
import { findMe } from '@entitybook/core/people';
import type { EntityRecords } from '@entitybook/core/records';
import { useFieldArray, useWatch } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  choicesOf,
  DateField,
  FormScreen,
  IconButton,
  MoreFields,
  Notice,
  NumberField,
  Text,
  TextField,
  ToggleField,
  useParsedValues,
  useZodForm,
  WithEntity,
} from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { saveEquity } from '../../data/save';
import {
  foundingDefaults,
  foundingSchema,
  foundingWrites,
  termsSchema,
} from '../../domain/founding';
import { equityTabOf } from '../../domain/links';
import { PRESET_NAMES } from '../../domain/vesting-presets';
import { stringsFor } from '../../strings';
import { SideBySide } from '../components/SideBySide';
import { useRepeatableIds } from '../hooks/useRepeatableIds';
import { useSuggestion } from '../hooks/useSuggestion';

function QuickSetup({ records }: { records: EntityRecords }) {
  const t = stringsFor(records);
  const ids = useRepeatableIds();
  const form = useZodForm(
    foundingSchema,
    foundingDefaults(records, useToday(), findMe(usePortfolio())?.name),
  );
  const founders = useFieldArray({ control: form.control, name: 'founders' });
  const terms = useParsedValues(form, termsSchema);
  useSuggestion(
    form,
    'pricePerShare',
    useWatch({ control: form.control, name: 'parValue' }) || null,
  );

  return (
    <FormScreen
      form={form}
      title={t('setUp.title')}
      subtitle={records.entity.name}
      backTo={equityTabOf(records)}
      submitLabel={t('setUp.submit')}
      onSubmit={(founding) => saveEquity(records, foundingWrites(records, founding, ids()))}
    >
      {founders.fields.map(({ id }, index) => {
        const values = { number: index + 1 };
        const remove = {
          label: t('setUp.removeFounder', values),
          disabled: founders.fields.length === 1,
          onPress: () => founders.remove(index),
        };
        return (
          <SideBySide
            key={id}
            first={
              <TextField
                name={`founders.${index}.name`}
                kind="name"
                label={t('setUp.founder', values)}
              />
            }
            second={
              <NumberField
                name={`founders.${index}.shares`}
                label={t('setUp.founderShares', values)}
              />
            }
            action={<IconButton icon="close" tone="neutral" {...remove} />}
          />
        );
      })}
      <Button
        variant="secondary"
        compact
        icon="add"
        label={t('setUp.addFounder')}
        onPress={() => founders.append({ name: '', shares: '' })}
      />
      {!records.members.some(({ isMe }) => isMe) && (
        <ToggleField name="firstIsMe" label={t('setUp.firstIsMe')} />
      )}
      <DateField name="date" label={t('setUp.date')} />
      <ChoiceField
        name="vesting"
        label={t('vesting.title')}
        choices={choicesOf(PRESET_NAMES, (preset) => t(`vesting.presets.${preset}`))}
      />
      {terms && terms.vesting !== 'none' && (
        <Notice
          icon="timer-outline"
          message={t('setUp.clock', { date: formatDate(electionDates(terms.date).day30) })}
        />
      )}
      {terms && (
        <Text variant="meta">
          {t('setUp.classSummary', {
            name: terms.className,
            authorized: formatNumber(terms.authorized),
            price: formatPrice(terms.pricePerShare ?? 0),
          })}
        </Text>
      )}
      <MoreFields label={t('setUp.classAndPool')}>
        <TextField name="className" kind="name" label={t('fields.className')} />
        <NumberField name="authorized" label={t('fields.authorized')} />
        <SideBySide
          first={<NumberField name="parValue" kind="money" label={t('fields.par')} />}
          second={<NumberField name="pricePerShare" kind="money" label={t('fields.price')} />}
        />
        <NumberField name="pool" label={t('setUp.pool')} help={t('setUp.poolHelp')} />
      </MoreFields>
    </FormScreen>
  );
}

export const QuickSetupScreen = () => (
  <WithEntity>{(records) => <QuickSetup records={records} />}</WithEntity>
);
