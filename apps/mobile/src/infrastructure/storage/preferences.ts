import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loads: Promise<void>[] = [];

/** A small setting of this device. It is not encrypted, so it never holds records or keys. */
export function createPreference<Value>(name: string, initial: Value) {
  const useStore = create(
    persist(() => ({ value: initial }), {
      name: `preference.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  loads.push(Promise.resolve(useStore.persist.rehydrate()));
  return {
    useValue: () => useStore((state) => state.value),
    get: () => useStore.getState().value,
    set: (value: Value) => void useStore.setState({ value }),
  };
}

export const preferencesLoaded = () => Promise.all(loads);
