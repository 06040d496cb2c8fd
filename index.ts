import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import asset from './assets/content.db';
import { hash } from './assets/content.json';
import { storeBilling } from './modules/store-billing';
import { App } from './src/App';
import { bundledContent } from './src/services/content/bundledContent';
import { cacheFolder } from './src/services/content/cacheFolder';
import { phoneStore } from './src/services/subscription/phoneStore';

const clock = () => new Date();
const services = {
  clock,
  content: bundledContent({ asset, hash, folder: cacheFolder }),
  store: phoneStore(storeBilling, clock),
};

registerRootComponent(() => createElement(App, services));
