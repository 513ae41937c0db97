import { useEffect, useRef } from 'react';
import type { ZodForm } from '@/components';

type Suggestion = string | number | boolean | null;

/** Keeps a field at a value that follows from other fields, until the user sets their own. */
export function useSuggestion<Output>(form: ZodForm<Output>, name: string, suggestion: Suggestion) {
  const last = useRef(suggestion);
  useEffect(() => {
    if (last.current === suggestion) return;
    const current: unknown = form.getValues(name);
    if ((current === '' ? null : (current ?? null)) === last.current) {
      form.setValue(name, suggestion, { shouldValidate: form.formState.isSubmitted });
    }
    last.current = suggestion;
  }, [form, name, suggestion]);
}
