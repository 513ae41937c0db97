import type { Feature } from '../feature';

export const vault: Feature = {};
