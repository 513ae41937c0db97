import type { Feature } from '../feature';

export const people: Feature = {};
