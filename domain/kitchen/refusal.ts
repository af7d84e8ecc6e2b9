export type RefusalCode =
  | 'invalid_name'
  | 'invalid_quantity'
  | 'item_limit_reached'
  | 'item_not_found'
  | 'past_week_read_only'
  | 'recipe_not_found';

/** A mutation breaks a kitchen rule. None of its operations takes effect. */
export class MutationRefusedError extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
