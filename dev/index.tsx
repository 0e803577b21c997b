import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Page } from './Page';
import { boot } from './simulator/boot';

const booting = boot();

registerRootComponent(() => <Page booting={booting} />);
