import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '@src/App';

import { createDevServices } from './createDevServices';
import { addCurrentlyFocusedInput } from './stubs/addCurrentlyFocusedInput';
import { overrideFontScale } from './stubs/overrideFontScale';

addCurrentlyFocusedInput();

// Set by `npm run screenshots -- --text-scale`.
if (globalThis.DRAWBAR_FONT_SCALE) overrideFontScale(globalThis.DRAWBAR_FONT_SCALE);

const services = createDevServices();

registerRootComponent(() => <App services={services} />);
