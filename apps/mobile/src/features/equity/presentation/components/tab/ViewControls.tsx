import { formatDate } from '@entitybook/core/common';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { choicesOf, DateField, FilterChip, Inline, Segmented, Text, Toggle } from '@/components';
import { stringsFor } from '../../../strings';
import type { CapTableView } from '../../hooks/useCapTableView';

/** The day that the figures are for, with the tab's main action beside it. */
export function AsOfBar({ state, children }: { state: CapTableView; children?: ReactNode }) {
  const { records, dateForm, asOf, isToday } = state;
  const t = stringsFor(records);
  const [isOpen, setOpen] = useState(false);
  const toggle = () => {
    dateForm.setValue('asOf', '');
    setOpen(!isOpen);
  };
  return (
    <>
      <Inline spread wrap>
        <FilterChip
          label={isToday ? t('asOf.today') : t('asOf.date', { date: formatDate(asOf) })}
          chosen={!isToday}
          trailingIcon={isOpen ? 'close' : 'chevron-down'}
          onPress={toggle}
        />
        {children}
      </Inline>
      {isOpen && (
        <FormProvider {...dateForm}>
          <DateField name="asOf" label={t('asOf.label')} />
        </FormProvider>
      )}
    </>
  );
}

/** What the percentages count, and a line that says what that means. */
export function BasisPicker({ state }: { state: CapTableView }) {
  const { records, bases, basis, setBasis, hasSafes } = state;
  const t = stringsFor(records);
  const counted = basis === 'withSafes' ? 'fullyDiluted' : basis;
  return (
    <>
      {bases.length > 1 && (
        <Segmented
          label={t('basis.label')}
          choices={choicesOf(bases, (each) => t(`basis.${each}`))}
          value={counted}
          onChange={setBasis}
        />
      )}
      <Text variant="meta">{t(`basisHelp.${basis}`)}</Text>
      {hasSafes && counted === 'fullyDiluted' && (
        <Toggle
          label={t('basis.safesAtCaps')}
          value={basis === 'withSafes'}
          onChange={(isOn) => setBasis(isOn ? 'withSafes' : 'fullyDiluted')}
        />
      )}
    </>
  );
}
