import { assistantRecordTypes } from '../assistant/schemas';
import type { FieldsOf, RecordScope, RowOf } from '../common';
import { complianceRecordTypes } from '../compliance/schemas';
import { entityRecordTypes } from '../entities/schemas';
import { equityRecordTypes } from '../equity/schemas';
import { minutesRecordTypes } from '../minutes/schemas';
import { peopleRecordTypes } from '../people/schemas';
import { taxRecordTypes } from '../taxes/schemas';
import { vaultRecordTypes } from '../vault/schemas';

/** Every record type, each after the types that it refers to. */
export const recordTypes = {
  ...entityRecordTypes,
  ...peopleRecordTypes,
  ...vaultRecordTypes,
  ...equityRecordTypes,
  ...taxRecordTypes,
  ...complianceRecordTypes,
  ...minutesRecordTypes,
  ...assistantRecordTypes,
};

type RecordTypes = typeof recordTypes;
export type RecordName = keyof RecordTypes;

export type Row<Name extends RecordName = RecordName> = RowOf<RecordTypes[Name]>;
export type Fields<Name extends RecordName = RecordName> = FieldsOf<RecordTypes[Name]>;

type NameIn<Scope extends RecordScope> = {
  [Name in RecordName]: RecordTypes[Name]['scope'] extends Scope | 'either' ? Name : never;
}[RecordName];

export type EntityRecordName = NameIn<'entity'>;
export type OwnerRecordName = Exclude<NameIn<'owner'>, 'entities'>;

export const RECORD_NAMES = Object.keys(recordTypes) as RecordName[];

export const ENTITY_RECORD_NAMES = RECORD_NAMES.filter(
  (name) => recordTypes[name].scope !== 'owner',
) as EntityRecordName[];

export const OWNER_RECORD_NAMES = RECORD_NAMES.filter(
  (name) => recordTypes[name].scope !== 'entity' && name !== 'entities',
) as OwnerRecordName[];
