import { useEffect, useRef } from 'react';
import type { ZodForm } from '@/components';

/** Undefined while the fields that it follows from are being typed. */
type Suggestion = string | boolean | null | undefined;

/** Keeps a field at a value that follows from other fields, until the user sets their own. */
export function useSuggestion<Output>(form: ZodForm<Output>, name: string, suggestion: Suggestion) {
  const last = useRef(suggestion);
  useEffect(() => {
    if (suggestion === undefined || suggestion === last.current) return;
    const current: unknown = form.getValues(name);
    if ((current === '' ? null : (current ?? null)) === (last.current ?? null)) {
      form.setValue(name, suggestion, { shouldValidate: form.formState.isSubmitted });
    }
    last.current = suggestion;
  }, [form, name, suggestion]);
}
