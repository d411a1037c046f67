import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the user returns to the app. Pass a stable function. */
export function useForeground(callback: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && callback());
    return () => subscription.remove();
  }, [callback]);
}
