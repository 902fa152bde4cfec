// For the callers of services, which may not reach into db/.
export { type JsonText, parseJson } from '../db/statement';
