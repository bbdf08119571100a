import { useCallback, useRef } from 'react';
import { ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { size } from '../theme';
import { RevealContext, type Revealable } from './reveal';

type ScrollAreaProps = Omit<ScrollViewProps, 'onLayout' | 'onContentSizeChange' | 'onScroll'>;

/** Room for a field's label above it, and its hint or error below. */
const MARGIN = size.row;

/** Keeps the control in use clear of the keyboard, with the least scrolling that does it. */
export function ScrollArea(props: ScrollAreaProps) {
  const scroller = useRef<ScrollView>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const revealed = useRef<Revealable>(null);

  const reveal = useCallback((control: Revealable) => {
    revealed.current = control;
    const frame = scroller.current?.getNativeScrollRef();
    if (!frame || viewport.current.height === 0) return;
    control.measureLayout?.(frame, (_left, top, _width, height) => {
      const showingTop = top - MARGIN;
      const showingBottom = top + height + MARGIN - viewport.current.height;
      const y = Math.max(0, nearestBetween(viewport.current.top, [showingTop, showingBottom]));
      if (y !== viewport.current.top) scroller.current?.scrollTo({ y });
    });
  }, []);

  function followFocus() {
    const control = revealed.current;
    if (control && control === TextInput.State.currentlyFocusedInput()) reveal(control);
  }

  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroller}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          followFocus();
        }}
        onContentSizeChange={followFocus}
        onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
        {...props}
      />
    </RevealContext>
  );
}

function nearestBetween(value: number, ends: [number, number]): number {
  return Math.min(Math.max(value, Math.min(...ends)), Math.max(...ends));
}
