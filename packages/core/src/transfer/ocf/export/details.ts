import { z } from 'zod';
import { field } from '../../../common';
import { jurisdictionField, jurisdictionName } from '../../../entities/schemas';
import { priceOf } from '../../../equity';
import type { EntityRecords } from '../../../records';

/** Grants that the format wants a price for, and that have none. */
export const unpricedGrants = ({ grants }: EntityRecords) =>
  grants.filter((grant) => grant.kind !== 'rsu' && priceOf(grant) === null);

/** What the format requires and an entity's records may lack. */
export const ocfDetailsSchema = (records: EntityRecords) =>
  z.object({
    formationDate: field.date(),
    jurisdiction: jurisdictionField(),
    missingPrice:
      unpricedGrants(records).length > 0 ? field.decimal() : field.optional(field.decimal()),
    /** In the order of the entity's classes. */
    classes: z.array(z.object({ votesPerShare: field.decimal(), seniority: field.decimal() })),
  });

export type OcfDetails = z.output<ReturnType<typeof ocfDetailsSchema>>;

/** What to start the form with. */
export const ocfDefaults = ({ entity, shareClasses }: EntityRecords) => ({
  formationDate: entity.formationDate ?? '',
  jurisdiction: jurisdictionName(entity.jurisdiction ?? ''),
  missingPrice: '',
  classes: shareClasses.map(({ kind }) => ({
    votesPerShare: '1',
    seniority: kind === 'preferred' ? '2' : '1',
  })),
});
