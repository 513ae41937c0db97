import { useIsFocused } from '@react-navigation/native';

/** A browser gives a covered screen, and everything in it, no size. */
export const useIsCollapsed = () => !useIsFocused();
