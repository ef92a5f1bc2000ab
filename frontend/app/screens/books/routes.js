import expenses from './expenses/routes.js';
import reports from './reports/routes.js';
import staff from './staff/routes.js';
import vendors from './vendors/routes.js';

export default [vendors, staff, expenses, reports].flat();
