import { useEffect, useRef } from 'react';
import { recordTypes, type EntityRecords } from '@entitybook/core/records';
import {
  estimateDueDate,
  nextQuarter,
  planCovering,
  type TaxEstimate,
} from '@entitybook/core/taxes';
import { useParsedValues, useRecordEditor } from '@/components';
import { usePortfolio, useToday } from '@/infrastructure/store';

const { fieldsSchema } = recordTypes.taxEstimates;
const periodSchema = fieldsSchema.pick({ year: true, quarter: true });
const figuresSchema = fieldsSchema.pick({ estIncome: true, ratePct: true, paid: true });

export function useEstimateForm(records: EntityRecords, row: TaxEstimate | undefined) {
  const portfolio = usePortfolio();
  const today = useToday();
  const next = nextQuarter(records, today);
  const editor = useRecordEditor('taxEstimates', row, {
    ...next,
    entityId: records.entity.id,
    dueDate: estimateDueDate(records, next.year, next.quarter).date,
    ratePct: records.taxEstimates.at(-1)?.ratePct,
    paid: '',
  });
  const { form } = editor;
  const period = useParsedValues(form, periodSchema);
  const usual = period && estimateDueDate(records, period.year, period.quarter);

  // The due date follows the year and the quarter until the user gives one of their own.
  const usualDate = usual?.date;
  const lastUsualDate = useRef(usualDate);
  useEffect(() => {
    if (!usualDate) return;
    if (form.getValues('dueDate') === lastUsualDate.current) form.setValue('dueDate', usualDate);
    lastUsualDate.current = usualDate;
  }, [form, usualDate]);

  return {
    editor,
    usual,
    figures: useParsedValues(form, figuresSchema),
    isCovered: Boolean(row && planCovering(portfolio, records, row, today)),
  };
}
