import { portfolioBuilder } from '@entitybook/core/testing';
import { api, ApiError, currentSession } from '../api';
import { shelf } from '../storage';
import { forgetAccount, resumeSession, startSession } from './account';
import { storedPortfolio } from './selectors';
import { NO_RECORDS, useRecords } from './state';
import { refresh, saveChanges } from './sync';

jest.mock('../api/generated/sdk.gen');

const builder = portfolioBuilder();
const entity = builder.add('entities', {
  name: 'Example Labs, Inc.',
  ein: '123456789',
  revision: 1,
});
const records = builder.recordsOf(entity);
const profile = { id: 'account-1', email: 'founder@example.com' };
const member = { id: 'member-1', entityId: entity.id, name: 'Founder A' };

const replyToWrite = (revision) =>
  api.saveChanges.mockResolvedValue({
    data: {
      saved: [{ type: 'members', row: member }],
      removed: [],
      history: [],
      revision,
      entityRevisions: { [entity.id]: revision },
    },
  });

async function cacheWritten() {
  while (!(await shelf.read('owner'))) await new Promise((resolve) => setTimeout(resolve));
}

beforeEach(async () => {
  await forgetAccount();
  jest.clearAllMocks();
  api.getProfile.mockResolvedValue({ data: profile });
  api.getOwnerRecords.mockResolvedValue({
    status: 200,
    data: { profile, revision: 1, entities: [entity], rows: builder.portfolio().owner },
  });
  api.getEntityRecords.mockResolvedValue({ data: { ...records, history: [] } });
  await startSession({ accessToken: 'access', refreshToken: 'refresh' });
  await cacheWritten();
});

test('a cold start opens the records from the device alone', async () => {
  // Empties memory alone, as the end of a process does.
  const frozen = ['write', 'remove'].map((name) => jest.spyOn(shelf, name).mockResolvedValue());
  useRecords.setState(NO_RECORDS);
  await resumeSession();
  for (const spy of frozen) spy.mockRestore();
  expect(storedPortfolio().entities).toEqual([records]);
  expect(api.getEntityRecords).toHaveBeenCalledTimes(1);
});

test('the cache is unreadable, and goes with the account', async () => {
  expect(Buffer.from(await shelf.read(entity.id)).toString('latin1')).not.toMatch(/123456789|Labs/);
  await forgetAccount();
  expect(await shelf.read(entity.id)).toBeUndefined();
  expect(storedPortfolio().entities).toEqual([]);
});

test('a network failure keeps the records and the sign-in', async () => {
  api.getOwnerRecords.mockRejectedValue(new ApiError('unreachable', 0));
  await refresh();
  expect(storedPortfolio().entities).toEqual([records]);
  expect(currentSession().tokens).not.toBeNull();
});

test('a write updates the store from its reply', async () => {
  replyToWrite(2);
  await saveChanges([]);
  expect(storedPortfolio().entities[0].members).toEqual([member]);
  expect(api.getOwnerRecords).toHaveBeenCalledTimes(1);
});

test('a write that follows another device’s fetches the entity again', async () => {
  replyToWrite(3);
  await saveChanges([]);
  await refresh();
  expect(api.getEntityRecords).toHaveBeenCalledTimes(2);
});
