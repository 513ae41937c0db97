import type { Feature } from '../feature';

export const entities: Feature = {};
