import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, radius, size, space } from '@/constants/theme';
import { showToast, useFeedback } from '@/hooks/feedback';

import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';

/** Above the tab bar and a page's pinned button. */
const CLEARANCE = 84;

/** Shows the message of `showToast`. Only its action takes taps; the rest lets them through. */
export function Toast({ atTop }: { atTop: boolean }) {
  const toast = useFeedback((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => showToast(null), toast.hideAt - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { text, isError, action } = toast;
  const act = () => {
    showToast(null);
    return action?.run();
  };
  return (
    <View
      style={[styles.layer, atTop ? { top: insets.top + space.sm } : { bottom: insets.bottom + CLEARANCE }]}
    >
      <View role={isError ? 'alert' : 'status'} style={styles.toast}>
        <View style={styles.message}>
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            colour={isError ? 'paleRed' : 'periwinkle'}
          />
          <Txt variant="small" colour="page" fill numberOfLines={5}>
            {text}
          </Txt>
        </View>
        {action && (
          <Tap onPress={act} style={styles.action}>
            <Txt variant="strong" colour="periwinkle">
              {action.label}
            </Txt>
          </Tap>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    borderRadius: radius.row,
    backgroundColor: palette.ink,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'none',
  },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.lg },
});
