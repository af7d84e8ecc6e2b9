export { AddToPlanSheet } from './AddToPlanSheet';
