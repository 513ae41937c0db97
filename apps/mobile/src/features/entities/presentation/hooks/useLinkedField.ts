import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import type { ZodForm } from '@/components';

/** The field that the route's `field` parameter names, which takes the focus. */
export function useLinkedField<Output>({ setFocus }: ZodForm<Output>) {
  const { field } = useLocalSearchParams<{ field?: string }>();
  useEffect(() => {
    if (field) setFocus(field);
  }, [field, setFocus]);
  return field;
}
