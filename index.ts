import { registerRootComponent } from 'expo';

import { backgroundWork } from '@/services/device/backgroundWork';
import { startApp } from '@/shell/startApp';
import { catchUp } from '@/shell/useUpkeep';

import { App } from './App';

backgroundWork.define(() => startApp().then(catchUp));
registerRootComponent(App);
