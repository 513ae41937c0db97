import type { Notifier } from './types';

const nothing = async () => {};

/** A closed tab cannot notify without a push service, so the web schedules nothing. */
export const notifier: Notifier = {
  access: async () => 'unsupported',
  requestAccess: nothing,
  replaceAll: nothing,
  clear: nothing,
  onTap: () => () => {},
};
