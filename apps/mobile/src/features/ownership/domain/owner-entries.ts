import { field, indexById, laterOf, type IsoDate } from '@entitybook/core/common';
import { checkPercentages, percentageChanges, percentagesOn } from '@entitybook/core/equity';
import { findMe, identityOf } from '@entitybook/core/people';
import {
  findEntity,
  type Change,
  type EntityRecords,
  type Fields,
  type Portfolio,
} from '@entitybook/core/records';
import { z } from 'zod';
import { contactOf, entityAsMember } from '@/features/people';
import { t } from '../strings';

export const ME = 'me';
export const SOMEONE_NEW = 'new';

const ownerEntry = z.object({
  /** `ME`, `SOMEONE_NEW`, or the id of one of my entities or of a member. */
  who: field.text(),
  name: field.optional(field.text()),
  percent: field.percent(),
  /** The id that the member gets if one is created, so that a retry makes no second one. */
  newMemberId: field.id(),
});

type OwnerEntry = z.output<typeof ownerEntry>;

export const needsName = (who: unknown, portfolio: Portfolio) =>
  who === SOMEONE_NEW || (who === ME && !findMe(portfolio));

export const ownersSchema = (portfolio: Portfolio) =>
  z
    .object({ owners: z.array(ownerEntry), date: field.date() })
    .superRefine(({ owners }, context) => {
      const refuse = (message: string, ...path: (string | number)[]) =>
        context.addIssue({ code: 'custom', message, path });
      owners.forEach(({ who, name }, index) => {
        const isRepeated =
          who !== SOMEONE_NEW && owners.findIndex((other) => other.who === who) < index;
        if (isRepeated) refuse(t('form.repeated'), 'owners', index, 'who');
        if (name === null && needsName(who, portfolio))
          refuse(t('form.nameRequired'), 'owners', index, 'name');
      });
      for (const { message } of checkPercentages(owners.map(({ percent }) => percent)))
        refuse(message, 'total');
    });

export type OwnerEntries = z.output<ReturnType<typeof ownersSchema>>;

/** The owners as last entered, or else all mine since formation. */
export function latestOwners(
  records: EntityRecords,
  today: IsoDate,
  newId: () => string,
): OwnerEntries {
  const dates = [
    ...records.grants.map((grant) => grant.grantDate),
    ...records.shareEvents.map((event) => event.date),
  ];
  if (dates.length === 0) {
    const owners = [{ who: ME, name: null, percent: '100', newMemberId: newId() }];
    return { owners, date: records.entity.formationDate ?? today };
  }
  const date = dates.reduce(laterOf);
  const members = indexById(records.members);
  const owners = percentagesOn(records, date).map(({ memberId, percent }) => ({
    who: identityOf(members.get(memberId)!),
    name: null,
    percent,
    newMemberId: newId(),
  }));
  return { owners, date };
}

function newMember(
  { who, name }: OwnerEntry,
  portfolio: Portfolio,
  date: IsoDate,
): Partial<Fields<'members'>> {
  const entity = findEntity(portfolio, who);
  if (entity) return entityAsMember(entity, date);
  const me = who === ME ? findMe(portfolio) : undefined;
  return { ...(me ? contactOf(me) : { name: name ?? undefined }), isMe: who === ME };
}

/** Adds the owners who are not members yet, and stores everyone's percentage. */
export function ownerChanges(
  portfolio: Portfolio,
  records: EntityRecords,
  { owners, date }: OwnerEntries,
  newId: () => string,
): Change[] {
  const { id: entityId, type } = records.entity;
  const role = type === 'LLC' ? 'llc_member' : 'investor';
  const additions: Change[] = [];
  const percents = owners.map((owner) => {
    const known = records.members.find((member) => identityOf(member) === owner.who);
    if (!known) {
      const fields = { entityId, role, ...newMember(owner, portfolio, date) } as const;
      additions.push({ op: 'create', type: 'members', id: owner.newMemberId, fields });
    }
    return { memberId: known?.id ?? owner.newMemberId, percent: owner.percent };
  });
  return [...additions, ...percentageChanges(records, { owners: percents, date }, newId)];
}
