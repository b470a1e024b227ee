import { registerRootComponent } from 'expo';
import { App } from './App';
import { pickUpInBackground } from './src/notifications/delivery';
import { system } from './src/notifications/system';

system.defineBackgroundWork(pickUpInBackground);
registerRootComponent(App);
