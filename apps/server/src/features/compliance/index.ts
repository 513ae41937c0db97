import type { Feature } from '../feature';

export const compliance: Feature = {};
