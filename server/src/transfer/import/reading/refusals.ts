export type RefusalCode =
  'import_too_large' | 'import_too_many_recipes' | 'import_unreadable' | 'import_no_recipes';

/** The file as a whole cannot be imported. */
export class FileRefusedError extends Error {
  constructor(readonly code: RefusalCode) {
    super(`The file was refused with the code ${code}.`);
  }
}
