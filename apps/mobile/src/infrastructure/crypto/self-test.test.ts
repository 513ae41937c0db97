import { cryptoWorks } from './self-test';
import { subtle } from './subtle';

afterEach(() => jest.restoreAllMocks());

test('a sound implementation passes', async () => {
  expect(await cryptoWorks()).toBe(true);
});

test('one that returns garbage for a bad tag fails', async () => {
  const decrypt = subtle.decrypt.bind(subtle);
  jest
    .spyOn(subtle, 'decrypt')
    .mockImplementation((...given) => decrypt(...given).catch(() => new ArrayBuffer(14)));
  expect(await cryptoWorks()).toBe(false);
});

test('one that writes a short tag fails', async () => {
  const encrypt = subtle.encrypt.bind(subtle);
  jest
    .spyOn(subtle, 'encrypt')
    .mockImplementation(async (...given) => (await encrypt(...given)).slice(0, -4));
  expect(await cryptoWorks()).toBe(false);
});
