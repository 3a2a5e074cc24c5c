import './src/services/zod-setup';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
