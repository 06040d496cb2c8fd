import { registerRootComponent } from 'expo';
import { Appearance, Platform } from 'react-native';

import { App } from '../src/App';
import { bundledContent } from '../src/services/content/bundledContent';
import { cacheFolder } from '../src/services/content/cacheFolder';
import { browserFolder } from './browserFolder';
import asset from './generated/content.db';
import { hash } from './generated/content.json';
import { devOption } from './options';
import { settableClock } from './settableClock';
import { storeInState } from './storeStates';

// A browser has no system theme for the app to set.
Appearance.setColorScheme ??= () => undefined;

const clock = settableClock(devOption('now', process.env.EXPO_PUBLIC_NOW));
const content = bundledContent({ asset, hash, folder: Platform.OS === 'web' ? browserFolder : cacheFolder });
const store = storeInState(devOption('store', process.env.EXPO_PUBLIC_STORE), clock.now);

registerRootComponent(() => <App clock={clock.now} content={content} store={store} />);
