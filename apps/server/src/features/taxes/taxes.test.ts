import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';

const server = await testServer();

test('a payer has one plan for each year and jurisdiction', async () => {
  const owner = await server.signUp();
  const { id: entityId } = await owner.create('/entities', { name: 'Example', type: 'C-corp' });
  for (const payer of [{}, { entityId }]) {
    await owner.create('/tax-plans', { ...payer, year: 2026 });
    await owner.create('/tax-plans', { ...payer, year: 2026, jurisdiction: 'California' });
    const second = await owner.post('/tax-plans', { ...payer, year: 2026, jurisdiction: 'ca' });
    expect([second.status, second.body.code]).toEqual([422, 'duplicate_tax_record']);
  }
});
