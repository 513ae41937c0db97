import { groupBy, LIMITS } from '../../../common';
import { electionApplies, usesPercentages, type Grant } from '../../../equity';
import { recordTypes, type Fields } from '../../../records';
import { agree, nameKey } from '../../names';
import type { NewFields } from '../../plan';
import { GRANT_COLUMNS } from './grant-columns';
import { settleTerms } from './grant-terms';
import {
  RowError,
  type Importer,
  type ImporterSetting,
  type KindOfTable,
  type NewClass,
  type RowInFile,
} from './kind';
import { understand } from './known-rows';

const USUAL_CLASS = 'Common';

const classKey = (name: string) => nameKey(name).replace(/ (?:stock|shares)$/, '');

const grantKey = ({ memberId, shareClassId, shares, grantDate }: Fields<'grants'>) =>
  `${memberId} ${shareClassId} ${shares} ${grantDate}`;

function grantsImporter(setting: ImporterSetting): Importer {
  const { plan, records, headings, authorized, createMissing } = setting;
  const entityId = records.entity.id;
  const holders = groupBy(records.members, ({ name }) => nameKey(name));
  const classes = new Map<string, { id: string; name: string }>(
    records.shareClasses.map((shareClass) => [classKey(shareClass.name), shareClass]),
  );
  // Two equal grants can both be real, so each saved one answers for one row only.
  const unmatched = groupBy(records.grants, grantKey);
  const newHolders: string[] = [];
  const newClasses = new Map<string, NewClass & { rowId: string }>();

  function findHolder({ values }: RowInFile) {
    const { holder, email } = values as { holder: string; email?: string };
    const namesakes = holders.get(nameKey(holder)) ?? [];
    const matches = namesakes.filter((member) => agree(member.email, email));
    const exact = matches.find((member) => email && member.email);
    if (matches.length > 1 && !exact) {
      throw new RowError(`More than one person is named ${holder}. Add their e-mail address`);
    }
    return exact ?? matches[0];
  }

  function addHolder({ values }: RowInFile, id: string) {
    const { holder: name, email, role } = values;
    const member = plan.add('members', { id, entityId, name, email, role } as NewFields<'members'>);
    holders.set(nameKey(member.name), [...(holders.get(nameKey(member.name)) ?? []), member]);
    newHolders.push(member.name);
  }

  function classNameOf({ values, notes }: RowInFile): string {
    if (values.shareClass) return String(values.shareClass);
    const [only, ...others] = records.shareClasses;
    const name = only && others.length === 0 ? only.name : USUAL_CLASS;
    notes.push(`No class is given, so it goes in ${name}`);
    return name;
  }

  function poolOf({ values, notes }: RowInFile) {
    if (!values.pool) return null;
    const key = nameKey(String(values.pool));
    const pool = records.optionPools.find(({ name }) => nameKey(name) === key);
    if (!pool) notes.push(`No pool is named ${values.pool}, so it is granted outside the pools`);
    return pool?.id;
  }

  return {
    add(row) {
      if (usesPercentages(records)) {
        throw new RowError(`${records.entity.name} keeps its owners as percentages, not as shares`);
      }
      const { values } = row;
      settleTerms(row, headings.shares ?? '');
      const holder = findHolder(row);
      const className = classNameOf(row);
      const shareClass = classes.get(classKey(className));
      values.holder = holder?.name ?? values.holder;
      values.shareClass = shareClass?.name ?? className;
      if (!createMissing && !(holder && shareClass)) {
        throw new RowError(
          `${holder ? className : values.holder} is not in ${records.entity.name} yet`,
        );
      }

      const given = {
        ...values,
        entityId,
        memberId: holder?.id ?? plan.newId(),
        shareClassId: shareClass?.id ?? plan.newId(),
        optionPoolId: poolOf(row),
      };
      const fields = understand('grants', row, given);
      if (unmatched.get(grantKey(fields))?.pop()) return 'exists';

      if (!shareClass) recordTypes.shareClasses.fieldsSchema.shape.name.parse(className);
      if (!holder) addHolder(row, fields.memberId);
      if (!shareClass) {
        const rowId = fields.shareClassId;
        const id = `${entityId} ${classKey(className)}`;
        classes.set(classKey(className), { id: rowId, name: className });
        newClasses.set(rowId, { id, rowId, name: className, shares: 0, authorized: 0 });
      }
      const newClass = newClasses.get(fields.shareClassId);
      if (newClass) {
        newClass.shares += fields.shares;
        newClass.authorized = authorized[newClass.id] ?? Math.min(newClass.shares, LIMITS.shares);
      }
      const needs83b = fields.election83bFiled !== null || electionApplies(fields as Grant);
      if (needs83b && !fields.election83bFiled)
        row.notes.push('Unvested stock, so it gets an 83(b) clock');
      plan.add('grants', { ...given, needs83b });
      return 'new';
    },

    finish() {
      for (const { rowId, name, authorized } of newClasses.values()) {
        plan.add('shareClasses', {
          id: rowId,
          entityId,
          name,
          authorized,
          kind: /preferred/i.test(name) ? 'preferred' : 'common',
        });
      }

      return { newHolders, newClasses: [...newClasses.values()] };
    },
  };
}

export const grantsTable: KindOfTable = { columns: GRANT_COLUMNS, importer: grantsImporter };
