import { getRandomValues, randomUUID } from 'expo-crypto';

// expo-crypto's getRandomBytes can fall back to Math.random in development.
export const randomBytes = (length: number): Uint8Array => getRandomValues(new Uint8Array(length));

export const newId = (): string => randomUUID();
