import type { Feature } from '../feature';

export const equity: Feature = {};
