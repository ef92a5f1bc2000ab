// All that Home can show without. The web loads it as one script: Metro moves whatever two such scripts share into
// the first one.

export * from './routes.js';
export { default as WARM_UPS } from './warmUps.js';
export { default as CancelPrompt } from '../screens/bookings/status/CancelPrompt.js';
export { default as CompletePrompt } from '../screens/bookings/status/CompletePrompt.js';
