import { registerRootComponent } from 'expo';
import './global.css';
import App from './app/providers/App.js';

registerRootComponent(App);
