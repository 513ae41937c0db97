import { expect, test } from '../support';

test('check 12: offline, an entity opens from the cache with a banner and no adding', async ({
  page,
  context,
  api,
  open,
}) => {
  const { id: entityId } = await api.create('entities', {
    name: 'Example Labs, Inc.',
    ein: '123456789',
  });
  await api.create('members', { entityId, name: 'Founder A' });
  await open('/');
  await expect(page.getByTestId('entity-card')).toBeVisible();

  await context.setOffline(true);
  const banner = page.getByText('Offline. Showing saved records').filter({ visible: true }).last();
  await page.getByTestId('entity-card').click();
  await expect(page.getByTestId('facts')).toContainText('12-3456789');
  await expect(banner).toBeVisible();
  await page.getByRole('tab', { name: 'Compliance' }).click();
  await expect(page.getByRole('button', { name: 'Add filing' })).toBeDisabled();

  // A cold start with the API out of reach.
  await page.route('**/api/**', (route) => route.abort());
  await context.setOffline(false);
  await page.goto(`/entities/${entityId}?tab=people`);
  await expect(page.getByText('Founder A').first()).toBeVisible();
  await expect(banner).toBeVisible();

  await page.unroute('**/api/**');
  await expect(banner).toHaveCount(0);
});
