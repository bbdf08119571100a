import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type MouseEvent, type ReactElement } from 'react';
import { DialogProvider } from '../ui/dialog';

const FILL: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 };
/** The navigator only stacks the other tabs underneath, where the Tab key would still reach them. */
const COVERED: CSSProperties = { ...FILL, visibility: 'hidden' };

function isShown(target: EventTarget | null): target is HTMLElement {
  return target instanceof HTMLElement && target.checkVisibility({ visibilityProperty: true });
}

let firstClicked: Element | null = null;

/** Screens change at once, so a double click on "Add meal" would end on the next screen's "Save". */
function dropStrayClick(event: MouseEvent): void {
  const clicked = event.target instanceof Element ? event.target.closest('[role]') : null;
  if (event.detail <= 1) firstClicked = clicked;
  else if (!isShown(firstClicked)) event.stopPropagation();
}

function focusTitle(screen: HTMLElement | null): void {
  const title = screen?.querySelector('h1');
  if (!title) return;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus();
}

function BrowserScreen({ children }: { children: ReactElement }) {
  const isInFront = useIsFocused();
  const screen = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<EventTarget>(null);

  useEffect(() => {
    const { activeElement, body } = document;
    if (!isInFront || (activeElement !== body && isShown(activeElement))) return;
    if (isShown(lastFocused.current)) lastFocused.current.focus({ preventScroll: true });
    else focusTitle(screen.current);
  }, [isInFront]);

  return (
    <div
      ref={screen}
      style={isInFront ? FILL : COVERED}
      onFocus={({ target }) => (lastFocused.current = target)}
      onClickCapture={dropStrayClick}
    >
      {/* The browser's Back works while a question is open, and must take it away with its screen. */}
      <DialogProvider>{children}</DialogProvider>
    </div>
  );
}

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <BrowserScreen>{children}</BrowserScreen>;
}
