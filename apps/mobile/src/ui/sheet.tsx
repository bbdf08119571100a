import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from './text';
import { radius, size, space, useColors } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. A tap outside, Escape and Android's back button close it. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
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
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.sheet, { backgroundColor: colors.surface }]}
          contentContainerStyle={[styles.content, { paddingBottom: space.lg + insets.bottom }]}
        >
          <Heading variant="heading">{title}</Heading>
          {children}
        </ScrollView>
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
