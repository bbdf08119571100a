import { createPlatform } from '@pfs/mobile/src/platform/create-platform';
import { createApp } from '@pfs/mobile/src/shell/create-app';
import { registerRootComponent } from 'expo';
import { fakeBilling } from './fake-billing';

registerRootComponent(createApp({ ...createPlatform(), billing: fakeBilling }));
