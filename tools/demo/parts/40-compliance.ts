export async function enter(api) {
  const holdings = await api.find('entities', { name: 'Example Holdings LLC' });
  await api.create('filings', {
    entityId: holdings.id,
    kind: 'annual_report',
    jurisdiction: 'WY',
    dueDate: '2026-05-01',
    status: 'filed',
    filedDate: '2026-04-20',
    repeatYears: 1,
  });

  const { id: entityId } = await api.find('entities', { name: 'Example Labs, Inc.' });
  const founder = await api.find('members', { entityId, name: 'Founder A' });
  await api.create('minutes', {
    entityId,
    meetingDate: '2026-12-11',
    kind: 'written_consent',
    title: 'Approve the Director’s grant',
    body: 'The board grants Director 50,000 restricted shares, vesting over 24 months.',
    attendees: [founder.id],
    resolutionStatus: 'adopted',
  });
}
