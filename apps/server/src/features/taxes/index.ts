import type { Feature } from '../feature';

export const taxes: Feature = {};
