import type { ReactElement } from 'react';

/** A phone's navigator hides covered screens and moves focus by itself. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
