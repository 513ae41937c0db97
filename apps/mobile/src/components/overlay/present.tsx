import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Overlay {
  content: ReactNode;
  dismiss: () => void;
}

const useOverlay = create<{ current: Overlay | null }>(() => ({ current: null }));

export const dismissOverlay = () => useOverlay.getState().current?.dismiss();

/**
 * Shows a sheet or dialog and resolves with its answer, or undefined if it was dismissed. One shows
 * at a time, because iOS cannot present two modals from one screen.
 */
export function present<Answer = void>(render: (close: (answer?: Answer) => void) => ReactNode) {
  dismissOverlay();
  Keyboard.dismiss();
  return new Promise<Answer | undefined>((resolve) => {
    const close = (answer?: Answer) => {
      if (useOverlay.getState().current === overlay) useOverlay.setState({ current: null });
      resolve(answer);
    };
    const overlay: Overlay = { content: render(close), dismiss: () => close() };
    useOverlay.setState({ current: overlay });
  });
}

export function PresentedOverlay() {
  return useOverlay((state) => state.current)?.content;
}
