import { entitiesTable } from './entities';
import { grantsTable } from './grants';
import type { KindOfTable, TableKind } from './kind';
import { peopleTable } from './people';
import { taxEstimatesTable } from './tax-estimates';

export const KINDS: Record<TableKind, KindOfTable> = {
  entities: entitiesTable,
  people: peopleTable,
  grants: grantsTable,
  taxEstimates: taxEstimatesTable,
};
