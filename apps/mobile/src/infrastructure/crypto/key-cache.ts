import { secrets } from '../storage';

/** Keeps a key between launches, in the keychain or keystore. */
export const keyCache = secrets;
