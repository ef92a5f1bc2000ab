import godown from './godown/routes.js';
import ingredients from './ingredients/routes.js';
import kirana from './kirana/routes.js';
import menu from './menu/routes.js';
import menuImport from './menuImport/routes.js';

export default [menu, menuImport, ingredients, kirana, godown].flat();
