import { defineStrings } from '../localization';

export const t = defineStrings('api', {
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  timedOut: 'The server took too long to answer. Try again.',
  failed: 'Something went wrong. Try again.',
  expired: 'Your sign-in has expired. Sign in again.',
  insecure: 'The server address must start with https://.',
});
