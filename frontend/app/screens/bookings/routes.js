import calendar from './calendar/routes.js';
import calls from './calls/routes.js';
import customers from './customers/routes.js';
import detail from './detail/routes.js';
import dues from './dues/routes.js';
import form from './form/routes.js';
import list from './list/routes.js';
import papers from './papers/routes.js';
import payments from './payments/routes.js';

export default [calendar, list, form, detail, payments, papers, customers, calls, dues].flat();
