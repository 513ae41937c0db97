import { addDays, addMonths, field, type IsoDate } from '@entitybook/core/common';
import {
  electionApplies,
  hasUnits,
  isOptionKind,
  isStockKind,
  kindOf,
  sharePriceOn,
  type Grant,
  type GrantKind,
} from '@entitybook/core/equity';
import { recordTypes, type Fields } from '@entitybook/core/records';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useParsedValues, type RecordScreenProps } from '@/components';
import { useToday } from '@/infrastructure/store';
import { usualClass } from '../../domain/founding';
import { useEquityEditor } from './useEquityEditor';
import { useNewRow } from './useNewRow';
import { useSuggestion } from './useSuggestion';

const OPTION_TERM_MONTHS = 120;
const realDate = field.date();

const usualExpiry = (grantDate: IsoDate) => addDays(addMonths(grantDate, OPTION_TERM_MONTHS), -1);

// Any count will do to tell whether something is unvested, so the clock shows before one is typed.
const vestingSchema = recordTypes.grants.fieldsSchema
  .pick({
    grantDate: true,
    vestingStart: true,
    vestingMonths: true,
    cliffMonths: true,
    vestingEveryMonths: true,
    allocation: true,
  })
  .transform((terms) => ({ ...terms, shares: 1_000_000, tranches: [] }));

/** Empties what the chosen kind has no use for, such as a strike typed before a switch to stock. */
function forItsKind(grant: Fields<'grants'>, stored: Grant | undefined): Fields<'grants'> {
  const kind = kindOf(grant);
  const dropsClock = !grant.needs83b && (stored?.needs83b ?? true);
  return {
    ...grant,
    ...(!isOptionKind(kind) && { exercisePrice: null, expirationDate: null, earlyExercise: false }),
    ...(kind !== 'profits_interest' && { hurdlePrice: null }),
    ...(!isStockKind(kind) && { pricePerShare: null }),
    ...(dropsClock && { election83bFiled: null, election83bOutcome: null }),
  };
}

export function useGrantForm({ records, row }: RecordScreenProps<'grants'>) {
  const asked = useLocalSearchParams<{ memberId?: string }>();
  const newPerson = useNewRow('members', records);
  const newClass = useNewRow('shareClasses', records);
  const defaults = {
    memberId: asked.memberId ?? (records.members.length === 0 ? newPerson.id : undefined),
    shareClassId: records.shareClasses[0]?.id ?? newClass.id,
    kind: hasUnits(records) ? ('units' as const) : ('stock' as const),
    grantDate: useToday(),
    newClass: records.shareClasses.length === 0 ? usualClass(records) : undefined,
  };
  const editor = useEquityEditor('grants', { records, row }, defaults);
  const { form } = editor;

  const [kind, shareClassId, typedDate, filed, tranches, typedPerson, typedClass] = useWatch({
    control: form.control,
    name: [
      'kind',
      'shareClassId',
      'grantDate',
      'election83bFiled',
      'tranches',
      'newPerson',
      'newClass',
    ],
  }) as [GrantKind, string, unknown, unknown, unknown[], object?, object?];
  const grantDate = realDate.safeParse(typedDate).data;
  const terms = useParsedValues(form, vestingSchema);
  const suggestsElection =
    isStockKind(kind) &&
    (tranches.length > 0 || (terms !== undefined && electionApplies({ ...terms, kind })));

  const pools = records.optionPools.filter((pool) => pool.shareClassId === shareClassId);
  const isFromPool = kind === 'iso' || kind === 'nso' || kind === 'rsu';
  const forOptions = (suggest: (date: IsoDate) => string | null) =>
    isOptionKind(kind) ? grantDate && suggest(grantDate) : null;
  const valueOn = (date: IsoDate) =>
    sharePriceOn(records, shareClassId, date)?.pricePerShare ?? null;
  useSuggestion(
    form,
    'needs83b',
    terms && (suggestsElection || (isStockKind(kind) && Boolean(filed))),
  );
  useSuggestion(form, 'optionPoolId', isFromPool ? (pools[0]?.id ?? null) : null);
  useSuggestion(form, 'expirationDate', forOptions(usualExpiry));
  useSuggestion(form, 'exercisePrice', row ? undefined : forOptions(valueOn));

  /** Carries the price over to the field that the new kind shows. */
  function switchKind(next: GrantKind) {
    const [shown, hidden] = isOptionKind(next)
      ? ['exercisePrice', 'pricePerShare']
      : ['pricePerShare', 'exercisePrice'];
    if (isOptionKind(next) !== isOptionKind(kind)) {
      if (row) form.setValue(shown, form.getValues(hidden));
      form.setValue(hidden, null);
    }
    if (!isStockKind(next)) form.setValue('needs83b', false);
  }

  const typed = useParsedValues(form, editor.schema);
  const person = typed && newPerson.writesFor(typed.memberId, typedPerson);
  const shareClass = typed && newClass.writesFor(typed.shareClassId, typedClass);
  /** What saving would write; undefined while the form is incomplete. */
  const draft =
    typed && person && shareClass
      ? [...person, ...shareClass, editor.writeOf(forItsKind(typed, row))]
      : undefined;

  async function save(grant: Fields<'grants'>) {
    const before = [
      ...newPerson.writesToSave(form, grant.memberId),
      ...newClass.writesToSave(form, grant.shareClassId),
    ];
    await editor.saveWith(forItsKind(grant, row), before);
  }

  return {
    editor,
    save,
    switchKind,
    draft,
    kind,
    grantDate,
    shareClassId,
    pools,
    suggestsElection,
    newPersonId: newPerson.id,
    newClassId: newClass.id,
  };
}
