import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createExpoPlatform } from './src/platform/expo/expoPlatform';

const platform = createExpoPlatform();

registerRootComponent(() => createElement(App, { platform }));
