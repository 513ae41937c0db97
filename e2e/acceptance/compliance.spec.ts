import { expect, test } from '../support';

const DANGER_TEXT = 'rgb(196, 38, 29)';

test('check 4: a filing due yesterday is overdue, in red, and on Home', async ({
  page,
  api,
  open,
}) => {
  const { id: entityId } = await api.create('entities', { name: 'Example Holdings LLC' });
  await api.create('filings', {
    entityId,
    kind: 'annual_report',
    jurisdiction: 'WY',
    dueDate: '2027-01-05',
    status: 'upcoming',
  });
  await open(`/entities/${entityId}?tab=compliance`);
  await expect(page.getByRole('button', { name: /Annual report/ }).getByText('Overdue')).toHaveCSS(
    'color',
    DANGER_TEXT,
  );

  await open('/');
  await expect(page.getByRole('button', { name: /Annual report/ }).first()).toContainText(
    /overdue/i,
  );
});
