import type { CalendarDate } from '../dates';
import { mapCollections, type Kitchen } from './kitchen';
import type { OperationResult } from './operations';
import { MutationRefusedError } from './refusal';
import type { CollectionName, KitchenRows, Row } from './rows';

export interface MutationContext {
  userId: string;
  /** The ISO 8601 time of the mutation. */
  now: string;
  /** The date in the household's time zone. */
  today: CalendarDate;
  /** Display names by user id. */
  memberNames: ReadonlyMap<string, string>;
  isLibraryRecipe(recipeId: string): boolean;
}

type RowFields<DraftRow> = Omit<DraftRow, keyof Row>;

const MAX_MERGED_ID_COUNT = 20;

/** One collection during a mutation. The first write copies it, so the original is never modified. */
export class CollectionDraft<DraftRow extends Row> {
  private readonly original: ReadonlyMap<string, DraftRow>;
  private readonly context: MutationContext;
  private copy: Map<string, DraftRow> | null = null;

  constructor(original: ReadonlyMap<string, DraftRow>, context: MutationContext) {
    this.original = original;
    this.context = context;
  }

  get rows(): ReadonlyMap<string, DraftRow> {
    return this.copy ?? this.original;
  }

  /** Returns the row with `id`, or the row that `id` merged into. */
  findById(id: string): DraftRow | undefined {
    return this.rows.get(id) ?? [...this.rows.values()].find((row) => row.mergedIds.includes(id));
  }

  requireById(id: string): DraftRow {
    const row = this.findById(id);
    if (!row) throw new MutationRefusedError('item_not_found', `no row has the id ${id}`);
    return row;
  }

  /** Returns the matching rows ordered by id, so that the server and every device choose the same one. */
  filter(predicate: (row: DraftRow) => boolean): DraftRow[] {
    return [...this.rows.values()].filter(predicate).sort((first, second) => (first.id < second.id ? -1 : 1));
  }

  /** Creates the row `id`, or overwrites every field of the existing one. */
  put(id: string, fields: RowFields<DraftRow>): DraftRow {
    const existing = this.findById(id) ?? { id, version: 0, mergedIds: [] };
    return this.write({ ...existing, ...fields } as DraftRow);
  }

  /** Overwrites the fields whose value is not undefined. */
  update(row: DraftRow, fields: Partial<RowFields<DraftRow>>): DraftRow {
    return this.write({ ...row, ...omitUndefined(fields) });
  }

  /** Applies `fields` to `row` in place of creating the row `mergedId`. */
  merge(row: DraftRow, mergedId: string, fields: Partial<RowFields<DraftRow>>): DraftRow {
    const mergedIds = [...row.mergedIds, mergedId].slice(-MAX_MERGED_ID_COUNT);
    return this.update({ ...row, mergedIds }, fields);
  }

  /** Deleting an absent row is not an error: another member deleted it first. */
  delete(id: string): OperationResult {
    const row = this.findById(id);
    if (row) this.getWritableRows().delete(row.id);
    return { id: row?.id ?? id };
  }

  /** Returns the result of overwriting `row`, which identifies the other member if `baseVersion` is stale. */
  describeOverwrite(row: DraftRow, baseVersion: number): OperationResult {
    const isConflict = row.version !== baseVersion && row.updatedBy !== this.context.userId;
    return isConflict && row.updatedBy ? { id: row.id, changedBy: row.updatedBy } : { id: row.id };
  }

  private write(row: DraftRow): DraftRow {
    const { now, userId } = this.context;
    const written = { ...row, version: row.version + 1, updatedAt: now, updatedBy: userId };
    this.getWritableRows().set(row.id, written);
    return written;
  }

  private getWritableRows(): Map<string, DraftRow> {
    this.copy ??= new Map(this.original);
    return this.copy;
  }
}

type CollectionDrafts = { [Name in CollectionName]: CollectionDraft<KitchenRows[Name]> };

export interface KitchenDraft extends CollectionDrafts {
  context: MutationContext;
}

export function createDraft(kitchen: Kitchen, context: MutationContext): KitchenDraft {
  return {
    ...mapCollections<CollectionDrafts>((name) => new CollectionDraft<Row>(kitchen[name], context)),
    context,
  };
}

export function finishDraft(draft: KitchenDraft): Kitchen {
  return mapCollections<Kitchen>((name) => draft[name].rows);
}

/** Returns `userId` if that user is a member, otherwise null. */
export function toMemberId({ context }: KitchenDraft, userId: string | null): string | null {
  return userId !== null && context.memberNames.has(userId) ? userId : null;
}

export function omitUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Partial<Fields>;
}
