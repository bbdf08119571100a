import { registerRootComponent } from 'expo';
import { createPlatform } from './src/platform/create-platform';
import { enableOfflineStart } from './src/platform/device/offline-start';
import { createApp } from './src/shell/create-app';

registerRootComponent(createApp({ ...createPlatform(), appUpdate: enableOfflineStart() }));
