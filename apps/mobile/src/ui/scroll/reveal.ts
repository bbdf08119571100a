import { createContext } from 'react';
import type { HostInstance } from 'react-native';

export type Revealable = Partial<Pick<HostInstance, 'measureLayout'>>;

/** Scrolls a control into view. A browser does that by itself for whatever has the focus. */
export const RevealContext = createContext<(control: Revealable) => void>(() => undefined);
