import { registerRootComponent } from 'expo';

import { App } from '@/providers/App';

registerRootComponent(App);
