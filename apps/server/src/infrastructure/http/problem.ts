import type { Violation } from '@entitybook/core/common';
import { z } from 'zod';

export const problemSchema = z.object({
  status: z.int(),
  code: z.string(),
  title: z.string(),
  /** Written for the user. */
  detail: z.string(),
  /** A message for each field at fault, by its dotted path. */
  errors: z.record(z.string(), z.string()).optional(),
  /** In a batch, the index of the change that was refused. */
  change: z.int().optional(),
});

interface Particulars {
  errors?: Record<string, string>;
  change?: number;
  retryAfterSeconds?: number;
}

/** A refusal. Thrown anywhere in a request, it is sent as an RFC 9457 problem document. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly particulars: Particulars = {},
  ) {
    super(detail);
  }
}

function messagesByField(faults: Omit<Violation, 'code'>[]) {
  const named = faults.flatMap(({ field, message }) => (field ? [[field, message] as const] : []));
  // Reversed, so that a field keeps its first message.
  return Object.fromEntries(named.slice(0, 100).reverse());
}

export const notFound = (label: string, particulars?: Particulars) =>
  new Problem(404, 'not_found', `That ${label} was not found. It may be deleted.`, particulars);

export function malformed(error: z.ZodError) {
  const faults = error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  const { field, message } = faults[0]!;
  const detail = field ? `${field}: ${message}` : message;
  return new Problem(400, 'invalid', detail, { errors: messagesByField(faults) });
}

/** Throws a 422 unless the list is empty. */
export function refuseViolations(violations: Violation[], change?: number) {
  const [first] = violations;
  if (!first) return;
  throw new Problem(422, first.code, first.message, {
    errors: messagesByField(violations),
    change,
  });
}
