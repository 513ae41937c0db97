/** `vesting.cliffMonths` as `Cliff months`, for a field that is not on screen to name itself. */
export function fieldLabel(path: string) {
  const words = path.replace(/.*\./, '').replace(/Id$/, '').replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
