export { billOf as priceOf, dishesOf, priceTerms, totalOf } from './bill.js';
