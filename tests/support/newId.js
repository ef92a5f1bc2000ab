import { v7 } from 'uuid';

/** Time-ordered, as the app's own ids are. */
export const newId = () => v7();
