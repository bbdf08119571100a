import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { announce } from './announce';
import { Text } from './text';
import { radius, size, space, useColors } from './theme';
import { Touchable } from './touchable';
import { useBottomInset } from './use-bottom-inset';

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

const VISIBLE_MS = 5000;
/** Clears a fixed bar or the tabs. */
const BOTTOM_OFFSET = 80;

/** A sheet covers the toast's usual place, so it shows the toasts that come while it is open. */
const useSheetToast = create<ToastContent | null>(() => null);
let openSheets = 0;

export function showToast(message: string, action?: ToastContent['action']): void {
  const content = { message, action };
  useSheetToast.setState(openSheets > 0 ? content : null);
  Toast.show({ type: 'notice', props: content, onHide: () => useSheetToast.setState(null) });
  announce(message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ message, action }: ToastContent) {
  const colors = useColors();
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.toastBg }]}>
      <Text variant="secondary" color="toastText" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          pressedFill="outline"
          style={styles.action}
          onPress={() => {
            hideToast();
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

export function SheetToast() {
  const content = useSheetToast();
  useEffect(() => {
    openSheets += 1;
    return () => {
      openSheets -= 1;
      useSheetToast.setState(null);
    };
  }, []);
  return content && <ToastCard {...content} />;
}

function PageToast({ props, isVisible }: ToastConfigParams<ToastContent>) {
  const inSheet = useSheetToast() !== null;
  return isVisible && !inSheet && <ToastCard {...props} />;
}

const CONFIG = { notice: (params: ToastConfigParams<ToastContent>) => <PageToast {...params} /> };

/** Its parent must make room for the keyboard: the library does that only on iOS. */
export function ToastHost() {
  return (
    <Toast
      config={CONFIG}
      type="notice"
      position="bottom"
      avoidKeyboard={false}
      visibilityTime={VISIBLE_MS}
      bottomOffset={BOTTOM_OFFSET + useBottomInset()}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: size.column,
    marginBottom: space.sm,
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
