import changes from './changes/routes.js';
import more from './more/routes.js';
import security from './security/routes.js';
import settings from './settings/routes.js';

export default [more, settings, security, changes].flat();
