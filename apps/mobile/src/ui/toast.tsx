import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Text } from './text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './touchable';

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

const VISIBLE_MS = 5000;
/** Clears a fixed bar or the tabs. */
const BOTTOM_OFFSET = 88;

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: 'notice', text1: message, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({
  text1,
  props: { action },
  hide,
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>) {
  const colors = useColors();
  if (!isVisible) return null;
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.toastBg }]}>
      <Text variant="secondary" color="toastText" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          pressedFill="outline"
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="secondaryStrong" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG = { notice: (params: Parameters<typeof ToastCard>[0]) => <ToastCard {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      type="notice"
      position="bottom"
      visibilityTime={VISIBLE_MS}
      bottomOffset={BOTTOM_OFFSET + insets.bottom}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: size.column,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    boxShadow: '0 4px 16px #00000040',
  },
  message: { flex: 1, padding: space.lg },
  action: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
});
