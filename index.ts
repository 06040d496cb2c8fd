import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import asset from './assets/content.db';
import { hash } from './assets/content.json';
import { App } from './src/App';
import { bundledContent } from './src/services/content/bundledContent';
import { cacheFolder } from './src/services/content/cacheFolder';

const services = {
  clock: () => new Date(),
  content: bundledContent({ asset, hash, folder: cacheFolder }),
};

registerRootComponent(() => createElement(App, services));
