export { listEligibleRecipes } from './candidates';
export * from './demand';
export * from './fillWeek';
export type { FillChoices, PlanningRequest } from './planningContext';
export * from './reasons';
export * from './slots';
export * from './weekShopping';
