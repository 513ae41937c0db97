const ANSWERS_KEPT = 8;

/**
 * Remembers answers for as long as the first argument lives. Rows are never changed in place, so
 * the same object always gives the same answer, and only what was edited is computed again.
 */
export function memoize<
  Rows extends object,
  Rest extends (string | number | boolean | null)[],
  Answer,
>(compute: (rows: Rows, ...rest: Rest) => Answer): (rows: Rows, ...rest: Rest) => Answer {
  const answersByRows = new WeakMap<Rows, Map<string, Answer>>();
  return (rows, ...rest) => {
    const answers = answersByRows.get(rows) ?? new Map<string, Answer>();
    answersByRows.set(rows, answers);
    const key = rest.join('\0');
    if (!answers.has(key)) {
      if (answers.size === ANSWERS_KEPT) answers.delete(answers.keys().next().value!);
      answers.set(key, compute(rows, ...rest));
    }
    return answers.get(key)!;
  };
}
