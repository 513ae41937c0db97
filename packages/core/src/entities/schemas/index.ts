import { entityFacts, entityNames } from './details';
import { entities } from './entity';
import { foreignQualifications } from './registration';

export const entityRecordTypes = { entities, foreignQualifications, entityNames, entityFacts };

export { checkDateOrder } from './date-order';
export { NAME_KINDS, type EntityFact, type EntityName } from './details';
export {
  BOI_STATUSES,
  einField,
  ENTITY_STATUSES,
  ENTITY_TYPES,
  STANDINGS,
  TAX_CLASSIFICATIONS,
  type Entity,
  type EntityStatus,
  type EntityType,
  type TaxClassification,
} from './entity';
export * from './jurisdiction';
export { QUALIFICATION_STATUSES, type ForeignQualification } from './registration';
