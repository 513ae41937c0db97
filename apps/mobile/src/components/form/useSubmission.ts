import { fieldLabel } from '@entitybook/core/history';
import { useState } from 'react';
import type { View } from 'react-native';
import { ApiError } from '@/infrastructure/api';
import { open } from '../layout/navigation';
import { t } from '../strings';
import { useTask } from './useTask';
import type { ZodForm } from './useZodForm';

const SHORTEST_SELF_EXPLAINING_MESSAGE = 30;

/** Flattens react-hook-form's tree of errors into `[path, message]` pairs. */
function listErrors(errors: object, prefix = ''): [string, string][] {
  return Object.entries(errors).flatMap(
    ([key, error]: [string, { message?: unknown } | undefined]) => {
      if (typeof error?.message !== 'string') return listErrors(error ?? {}, `${prefix}${key}.`);
      return [[key === 'root' ? prefix.slice(0, -1) : `${prefix}${key}`, error.message]];
    },
  );
}

/** Validates and saves a form, and puts each refusal beside its field or above the button. */
export function useSubmission<Output>(
  form: ZodForm<Output>,
  save: (values: Output) => Promise<unknown>,
  scrollTo?: (field: View) => void,
) {
  const { run, busy, error } = useTask();
  const [shownFields] = useState(() => new Map<string, () => View | null>());

  const refuse = (errors: [string, string][]) => {
    const firstShown = [...shownFields].find(([name]) =>
      errors.some(([path]) => path === name),
    )?.[1]();
    if (firstShown) scrollTo?.(firstShown);
    const homeless = errors.filter(([path]) => !shownFields.has(path));
    const described = homeless.map(([path, message]) =>
      path && message.length < SHORTEST_SELF_EXPLAINING_MESSAGE
        ? `${fieldLabel(path)}: ${message}`
        : message,
    );
    throw new Error(described.join('\n') || t('form.fixFields'));
  };

  const saveOrExplain = (values: Output) =>
    save(values).catch((failure: unknown) => {
      if (!(failure instanceof ApiError)) throw failure;
      if (failure.status === 402) return open('/plan');
      const errors = Object.entries(failure.fieldErrors).filter(([path]) => shownFields.has(path));
      if (errors.length === 0) throw failure;
      for (const [path, message] of errors) form.setError(path, { message });
      return refuse(errors);
    });

  // Refuses afterwards: a throw inside `handleSubmit` would keep the errors from their fields.
  const submit = () =>
    void run(async () => {
      let invalid: [string, string][] = [];
      await form.handleSubmit(saveOrExplain, (errors) => void (invalid = listErrors(errors)))();
      if (invalid.length > 0) refuse(invalid);
    });
  return { frame: { shownFields, submit }, run, busy, error };
}
