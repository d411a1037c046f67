import { type ReactNode, useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { pressedBySpace } from './browserProps';

export interface TapProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** While a promise that it returns is pending, further taps are ignored. */
  onPress(): unknown;
  /** For a tap that saves and stays on screen: also ignores the second half of a double tap. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const DOUBLE_TAP_MS = 600;

export function Tap({ onPress, once, role = 'button', style, ...props }: TapProps) {
  const guard = useRef({ isBusy: false, quietUntil: 0 });

  function press() {
    const state = guard.current;
    if (state.isBusy || Date.now() < state.quietUntil) return;
    if (once) state.quietUntil = Date.now() + DOUBLE_TAP_MS;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    state.isBusy = true;
    void result.finally(() => (state.isBusy = false));
  }

  return (
    <Pressable
      {...props}
      // eslint-disable-next-line react-hooks/refs -- `press` runs on a key press, not while rendering.
      {...(role === 'button' ? null : pressedBySpace(press))}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  );
}
