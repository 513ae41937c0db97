import { localDateOf, type IsoDate } from '@entitybook/core/common';
import { create } from 'zustand';
import { serverInfo } from './server-info';

const useDeviceDate = create<IsoDate>(() => localDateOf(new Date()));

let midnightTimer: ReturnType<typeof setTimeout> | undefined;

/** Reads the device's date now, and again at its next midnight. */
export function followCalendar() {
  const now = new Date();
  useDeviceDate.setState(localDateOf(now), true);
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  clearTimeout(midnightTimer);
  midnightTimer = setTimeout(followCalendar, midnight.getTime() - now.getTime());
}

export const stopFollowingCalendar = () => clearTimeout(midnightTimer);

/** The device's local date, unless the server is the demo, which pins it. */
export function useToday(): IsoDate {
  const deviceDate = useDeviceDate();
  return serverInfo.useValue()?.today ?? deviceDate;
}
