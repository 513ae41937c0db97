import { applyEdits, draftRow, EMPTY_PORTFOLIO, findEntity } from '../records';

/** Builds rows in memory for tests and benchmarks, through the same schemas as the server. */
export function portfolioBuilder(createdAt = '2020-01-01T12:00:00.000Z') {
  const saved = [];
  let built = null;
  return {
    add(type, fields) {
      const id = `00000000-0000-4000-8000-${String(saved.length + 1).padStart(12, '0')}`;
      const row = draftRow(type, { id, version: 1, createdAt, updatedAt: createdAt, ...fields });
      saved.push({ type, row });
      built = null;
      return row;
    },
    portfolio() {
      return (built ??= applyEdits(EMPTY_PORTFOLIO, { saved }));
    },
    recordsOf(entity) {
      return findEntity(this.portfolio(), entity.id);
    },
  };
}
