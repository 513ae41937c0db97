import { randomUUID } from 'node:crypto';
import { percentageChanges } from '@entitybook/core/equity';

const TRACK_FROM = '2027-01-06';
const ME = { name: 'Founder A', email: 'founder-a@example.com', isMe: true, canSign: true };

const office = { principalAddress: '100 Example Street\nAustin, TX 78701', trackFrom: TRACK_FROM };
const inGoodStanding = { standing: 'good', standingCheckedDate: '2026-11-02' };
const agentIn = (place) => ({
  registeredAgent: 'Example Agents, Inc.',
  agentAddress: `1 Example Plaza\n${place}`,
  agentEmail: 'agents@example.com',
});

async function addOwners(api, entity, owners) {
  const percents = [];
  for (const { percent, ...person } of owners) {
    const fields = { entityId: entity.id, role: 'llc_member', ...person };
    percents.push({ memberId: (await api.create('members', fields)).id, percent });
  }
  const ownership = { owners: percents, date: entity.formationDate };
  await api.changes(percentageChanges(await api.records(entity.id), ownership, randomUUID));
}

async function addStudio(api, holdings) {
  const { id: entityId, formationDate } = await api.create('entities', {
    name: 'Example Studio LLC',
    jurisdiction: 'WY',
    formationDate: '2023-03-01',
    ein: '98-7654321',
    fileNumber: '2023-000000002',
    ...agentIn('Cheyenne, WY 82001'),
    ...office,
  });
  const units = await api.create('share-classes', { entityId, name: 'Units', authorized: 1000 });
  for (const [shares, person] of [
    [600, { name: holdings.name, linkedEntityId: holdings.id, kind: 'other' }],
    [400, { name: 'Partner', email: 'partner@example.com', phone: '+1 512 555 0142' }],
  ]) {
    const member = await api.create('members', { entityId, role: 'llc_member', ...person });
    const keys = { entityId, memberId: member.id, shareClassId: units.id };
    await api.create('grants', { ...keys, kind: 'units', shares, grantDate: formationDate });
  }
  await api.create('entity-names', {
    entityId,
    name: 'Example Design Works LLC',
    startDate: formationDate,
    endDate: '2024-06-30',
  });
}

async function addLabs(api) {
  const { id: entityId } = await api.create('entities', {
    name: 'Example Labs, Inc.',
    type: 'C-corp',
    jurisdiction: 'DE',
    formationDate: '2025-01-06',
    ein: '12-3456789',
    fileNumber: '0000003',
    ...agentIn('Dover, DE 19901'),
    agentRenewalDate: '2027-12-15',
    ...inGoodStanding,
    ...office,
  });
  await api.create('foreign-qualifications', {
    entityId,
    state: 'CA',
    qualifiedDate: '2025-02-03',
    fileNumber: 'C0000004',
    ...agentIn('Sacramento, CA 95814'),
  });
  await api.create('entity-facts', { entityId, label: 'D-U-N-S', value: '00-000-0005' });
}

/** The five entities, and the owners of the four LLCs. Labs' people come with its cap table. */
export async function enter(api) {
  const allMine = [{ ...ME, percent: '100' }];
  const holdings = await api.create('entities', {
    name: 'Example Holdings LLC',
    jurisdiction: 'WY',
    formationDate: '2022-05-16',
    ein: '01-2345678',
    fileNumber: '2022-000000001',
    ...agentIn('Cheyenne, WY 82001'),
    agentRenewalDate: '2027-05-16',
    ...inGoodStanding,
    ...office,
  });
  await addOwners(api, holdings, allMine);
  await addStudio(api, holdings);

  const consulting = await api.create('entities', {
    name: 'Example Consulting LLC',
    jurisdiction: 'TX',
    formationDate: '2021-08-09',
    ein: '45-6789012',
    taxClassifications: [{ classification: 's_corporation', effectiveDate: '2021-08-09' }],
    ...office,
  });
  await addOwners(api, consulting, allMine);
  const license = { label: 'City license', value: 'L-0006', expiryDate: '2027-08-31' };
  await api.create('entity-facts', { entityId: consulting.id, ...license });

  await addLabs(api);

  const shop = await api.create('entities', {
    name: 'Example Shop LLC',
    jurisdiction: 'DE',
    formationDate: '2020-02-29',
    status: 'dissolved',
    dissolutionDate: '2024-11-30',
    trackFrom: TRACK_FROM,
  });
  await addOwners(api, shop, allMine);
}
