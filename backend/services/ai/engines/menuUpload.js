export { readMenu as default } from '../menu/readMenu.js';
