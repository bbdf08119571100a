import { createPlatform } from '@pfs/mobile/src/platform/create-platform';
import { createApp } from '@pfs/mobile/src/shell/create-app';
import { registerRootComponent } from 'expo';
import { fakeBilling } from './fake-billing';
import linkScheme from './link-scheme.json';

registerRootComponent(createApp({ ...createPlatform(linkScheme), billing: fakeBilling }));
