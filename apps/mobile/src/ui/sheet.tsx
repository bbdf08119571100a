import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollArea } from './scroll/scroll-area';
import { Heading } from './text';
import { radius, size, space, useColors } from './theme';
import { SheetToast } from './toast';
import { useBottomInset } from './use-bottom-inset';
import { useCovered } from './use-covered';
import { useFocusReturn } from './use-focus-return';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open while it is mounted. A tap outside, Escape and Android's back button close it. It steps aside
 * for a screen that opens on top, such as the paywall, so keep a form's state outside it.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = space.lg + useBottomInset();
  useFocusReturn();
  if (useCovered()) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <SheetToast />
        <ScrollArea
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.sheet, { backgroundColor: colors.surface }]}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {/* Takes a browser's focus, so that a second Enter can't press the first button. */}
          <View tabIndex={-1}>
            <Heading variant="heading">{title}</Heading>
          </View>
          {children}
        </ScrollArea>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.column,
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: '0 -4px 24px #00000033',
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xl },
});
