import { field, foldText, type IsoDate } from '@entitybook/core/common';
import { hasUnits, type EntityWrite } from '@entitybook/core/equity';
import type { EntityRecords } from '@entitybook/core/records';
import { z } from 'zod';
import { t } from '../strings';
import { VESTING_PRESETS, type VestingPreset } from './vesting-presets';

export const termsSchema = z.object({
  firstIsMe: field.flag(),
  date: field.date(),
  vesting: z.custom<VestingPreset>(),
  className: field.text(),
  authorized: field.shares(),
  parValue: field.optional(field.decimal()),
  pricePerShare: field.optional(field.decimal()),
  pool: field.optional(field.wholeNumber()),
});

export const foundingSchema = termsSchema
  .extend({ founders: z.array(z.object({ name: field.text(), shares: field.shares() })).min(1) })
  .superRefine(({ founders }, context) => {
    const names = founders.map(({ name }) => foldText(name));
    const repeated = names.findIndex((name, index) => names.indexOf(name) < index);
    const path = ['founders', repeated, 'name'];
    if (repeated >= 0) context.addIssue({ code: 'custom', path, message: t('setUp.sameName') });
  });

type Founding = z.output<typeof foundingSchema>;

/** What most new companies of each kind start with. */
export const usualClass = (records: EntityRecords) =>
  hasUnits(records)
    ? { name: t('defaultClass.llc'), authorized: 1_000, parValue: null }
    : { name: t('defaultClass.corporation'), authorized: 10_000_000, parValue: '0.00001' };

export function foundingDefaults(records: EntityRecords, today: IsoDate, myName = ''): Founding {
  const { name: className, authorized, parValue } = usualClass(records);
  const me = records.members.find(({ isMe }) => isMe);
  const listed = records.members.filter((member) => member.role === 'founder' && member !== me);
  const names = [
    ...(me || listed.length === 0 ? [me?.name ?? myName] : []),
    ...listed.map(({ name }) => name),
  ];
  if (names.length === 1) names.push('');
  const shares = Math.floor((hasUnits(records) ? authorized : authorized * 0.8) / names.length);
  return {
    founders: names.map((name) => ({ name, shares })),
    firstIsMe: !me && listed.length === 0,
    date: records.entity.formationDate ?? today,
    vesting: hasUnits(records) ? 'none' : 'standard',
    className,
    authorized,
    parValue,
    pricePerShare: parValue,
    pool: null,
  };
}

/** The class, the pool, the people who are not listed yet, and a grant for each founder. */
export function foundingWrites(records: EntityRecords, founding: Founding, newId: () => string) {
  const {
    className: name,
    authorized,
    parValue,
    pricePerShare,
    date: grantDate,
    vesting,
  } = founding;
  const entityId = records.entity.id;
  const shareClassId = newId();
  const poolId = newId();
  const writes: EntityWrite[] = [
    {
      op: 'create',
      type: 'shareClasses',
      id: shareClassId,
      fields: { entityId, name, authorized, parValue },
    },
  ];
  if (founding.pool) {
    const fields = { entityId, shareClassId, reserved: founding.pool };
    writes.push({ op: 'create', type: 'optionPools', id: poolId, fields });
  }

  founding.founders.forEach((founder, index) => {
    const [newMemberId, grantId] = [newId(), newId()];
    const isMe = founding.firstIsMe && index === 0;
    const listed = records.members.find(
      (member) => foldText(member.name) === foldText(founder.name),
    );
    const memberId = listed?.id ?? newMemberId;
    if (!listed) {
      const fields = { entityId, name: founder.name, role: 'founder', isMe } as const;
      writes.push({ op: 'create', type: 'members', id: memberId, fields });
    } else if (isMe) writes.push({ op: 'update', type: 'members', id: memberId, fields: { isMe } });
    const fields = {
      entityId,
      memberId,
      shareClassId,
      kind: hasUnits(records) ? 'units' : 'stock',
      shares: founder.shares,
      grantDate,
      pricePerShare,
      needs83b: vesting !== 'none',
      ...VESTING_PRESETS[vesting],
    } as const;
    writes.push({ op: 'create', type: 'grants', id: grantId, fields });
  });
  return writes;
}
