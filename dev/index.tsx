import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { Page } from './Page';
import { bootSimulator } from './simulator/boot';

// In a browser, Animated hands a native-only prop to the progress rings' SVG. React drops it, but complains.
const logError = console.error;
console.error = (...parts) => parts.includes('collapsable') || logError(...parts);

// As on a phone, this takes the tabs that are not showing out of the keyboard's reach.
enableScreens();

const bootStore = bootSimulator();

registerRootComponent(() => <Page bootStore={bootStore} />);
