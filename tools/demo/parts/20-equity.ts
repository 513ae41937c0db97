import { randomUUID } from 'node:crypto';
import { planDeparture } from '@entitybook/core/equity';

const FOUR_YEARS = { vestingMonths: 48, cliffMonths: 12 };
const mailedOn = (date) => ({
  election83bFiled: date,
  election83bMethod: 'certified_mail',
  election83bCopyGiven: date,
});

export async function enter(api) {
  const { id: entityId } = await api.find('entities', { name: 'Example Labs, Inc.' });
  const add = (records, fields) => api.create(records, { entityId, ...fields });
  const person = async (name, role, fields) => (await add('members', { name, role, ...fields })).id;

  const common = { name: 'Common', authorized: 10_000_000, parValue: '0.00001' };
  const { id: shareClassId } = await add('share-classes', common);
  const { id: optionPoolId } = await add('option-pools', { shareClassId, reserved: 1_000_000 });
  const grant = (memberId, shares, grantDate, fields) =>
    add('grants', { memberId, shareClassId, shares, grantDate, ...fields });

  const founding = {
    ...FOUR_YEARS,
    pricePerShare: '0.00001',
    needs83b: true,
    ...mailedOn('2025-02-10'),
  };
  const founderA = await person('Founder A', 'founder', {
    isMe: true,
    title: 'CEO',
    canSign: true,
    email: 'founder-a@example.com',
  });
  const founderB = await person('Founder B', 'founder', { email: 'founder-b@example.com' });
  await grant(founderA, 4_000_000, '2025-02-03', { ...founding, certificateNumber: 'CS-1' });
  await grant(founderB, 4_000_000, '2025-02-03', { ...founding, certificateNumber: 'CS-2' });

  await add('valuations', { date: '2026-02-16', pricePerShare: '0.05', method: '409A appraisal' });

  const option = { exercisePrice: '0.05', optionPoolId };
  const advisorOption = await grant(await person('Advisor', 'advisor'), 100_000, '2026-03-02', {
    ...option,
    kind: 'nso',
    vestingMonths: 24,
    earlyExercise: true,
    expirationDate: '2036-03-01',
  });

  const leaving = {
    memberId: founderB,
    date: '2026-04-10',
    exerciseUntil: null,
    buyBack: 'retire',
  };
  await api.changes(planDeparture(await api.records(entityId), leaving, randomUUID).writes);

  const exercise = {
    date: '2026-06-03',
    shares: 100_000,
    pricePaid: 5_000,
    ...mailedOn('2026-07-06'),
  };
  await api.create('exercises', { grantId: advisorOption.id, ...exercise });

  for (const [name, amount, postMoneyCap] of [
    ['Investor A', 500_000, 5_000_000],
    ['Investor B', 250_000, 10_000_000],
  ]) {
    await add('safes', {
      memberId: await person(name, 'investor'),
      date: '2026-07-15',
      amount,
      postMoneyCap,
    });
  }

  await grant(await person('Employee', 'employee'), 200_000, '2026-09-01', {
    ...option,
    ...FOUR_YEARS,
    kind: 'iso',
    expirationDate: '2036-08-31',
  });
  await grant(await person('Director', 'director'), 50_000, '2026-12-11', {
    pricePerShare: 0,
    vestingMonths: 24,
    needs83b: true,
    certificateNumber: 'CS-4',
  });
}
