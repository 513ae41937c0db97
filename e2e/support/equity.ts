/** A corporation with one class and one founder, entered through the API. */
export async function seedCompany(api, { authorized = 1_000, ...entityFields } = {}) {
  const { id: entityId } = await api.create('entities', {
    name: 'Example, Inc.',
    type: 'C-corp',
    ...entityFields,
  });
  const { id: memberId } = await api.create('members', {
    entityId,
    name: 'Founder A',
    role: 'founder',
  });
  const { id: shareClassId } = await api.create('share-classes', {
    entityId,
    name: 'Common',
    authorized,
  });
  return {
    entityId,
    memberId,
    shareClassId,
    tab: `/entities/${entityId}?tab=equity`,
    grant: (fields) =>
      api.create('grants', {
        entityId,
        memberId,
        shareClassId,
        grantDate: '2026-01-15',
        ...fields,
      }),
  };
}

/** Short ways to work the screen that is on top. */
export function controlsOf(page) {
  const named = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const tap = (name, role = 'button') => named(role, name).click();
  return {
    tap,
    text: (text) =>
      page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    pick: (name) => tap(name, 'radio'),
    async choose(label, choice) {
      await tap(new RegExp(`^${label}: `));
      await page.getByRole('dialog').getByRole('radio', { name: choice }).click();
    },
    async fill(values) {
      for (const [label, value] of Object.entries(values))
        await named('textbox', label).fill(value);
    },
  };
}
