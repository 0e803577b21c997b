import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Page } from './Page';
import { boot } from './simulator/boot';

// In a browser, Animated hands a native-only prop to the progress rings' SVG. React drops it, but complains.
const logError = console.error;
console.error = (...parts) => parts.includes('collapsable') || logError(...parts);

const booting = boot();

registerRootComponent(() => <Page booting={booting} />);
