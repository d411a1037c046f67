import { type ReactNode, useState } from 'react';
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

function createGuard() {
  let isBusy = false;
  let quietUntil = 0;
  return (onPress: () => unknown, once?: boolean) => {
    if (isBusy || Date.now() < quietUntil) return;
    if (once) quietUntil = Date.now() + DOUBLE_TAP_MS;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isBusy = true;
    void result.finally(() => (isBusy = false));
  };
}

export function Tap({ onPress, once, role = 'button', style, ...props }: TapProps) {
  const [guarded] = useState(createGuard);
  const press = () => guarded(onPress, once);

  return (
    <Pressable
      {...props}
      {...(role === 'button' ? null : pressedBySpace(press))}
      role={role}
      onPress={press}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  );
}
