import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** Values are held as typed; submitting gives what the schema makes of them. */
export type ZodForm<Output> = UseFormReturn<FieldValues, unknown, Output>;

/** A cleared field counts as left out, so its default applies or it is reported as required. */
function withoutBlanks(value: unknown): unknown {
  if (value === '' || value === undefined) return undefined;
  if (Array.isArray(value)) return value.map(withoutBlanks);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, inner]) => [key, withoutBlanks(inner)]),
  );
}

export function useZodForm<Output>(
  schema: z.ZodType<Output>,
  defaultValues: FieldValues,
): ZodForm<Output> {
  const typedSchema = z.preprocess(withoutBlanks, schema) as z.ZodType<Output, FieldValues>;
  return useForm({ defaultValues, resolver: zodResolver(typedSchema) });
}

/** What `schema` makes of the form as it is typed, for live previews; undefined while invalid. */
export function useParsedValues<Output, Submitted>(
  form: ZodForm<Submitted>,
  schema: z.ZodType<Output>,
) {
  return schema.safeParse(withoutBlanks(useWatch({ control: form.control }))).data;
}
