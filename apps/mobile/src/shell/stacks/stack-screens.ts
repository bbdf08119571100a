import type { ComponentType } from 'react';
import type { ScreenProps, StackRoutes } from '../../routes';

/** An area's screens, each with its address in a browser or a link. */
export type StackScreens = {
  [Name in keyof StackRoutes]?: { path: string; component: ComponentType<ScreenProps<Name>> };
};
