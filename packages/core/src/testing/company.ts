import { portfolioBuilder } from './index';

/** A corporation with one class, and short ways to add to its cap table. */
export function company({ authorized = 1_000, createdAt, ...entityFields } = {}) {
  const builder = portfolioBuilder(createdAt);
  const entity = builder.add('entities', {
    name: 'Example, Inc.',
    type: 'C-corp',
    ...entityFields,
  });
  const add = (type, fields) => builder.add(type, { entityId: entity.id, ...fields });
  const common = add('shareClasses', { name: 'Common', authorized, parValue: '0.00001' });
  return {
    add,
    common,
    person: (name, fields) => add('members', { name, ...fields }),
    grant: (member, shares, grantDate, fields) =>
      add('grants', { memberId: member.id, shareClassId: common.id, shares, grantDate, ...fields }),
    exercise: (grant, shares, date, fields) =>
      add('exercises', { grantId: grant.id, shares, date, pricePaid: 0, ...fields }),
    event: (kind, grant, shares, date, fields) =>
      add('shareEvents', { kind, grantId: grant.id, shares, date, ...fields }),
    split: (newShares, oldShares, date) =>
      add('splits', { shareClassId: common.id, newShares, oldShares, date }),
    pool: (reserved, fields) =>
      add('optionPools', { shareClassId: common.id, reserved, ...fields }),
    leave: (member, date, fields) => add('departures', { memberId: member.id, date, ...fields }),
    records: () => builder.recordsOf(entity),
  };
}
