/** On a phone, a screen that is covered keeps its size. */
export const useIsCollapsed = () => false;
