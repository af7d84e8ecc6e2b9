import { v5 as deriveUuid } from 'uuid';
import type { CalendarDate } from '../dates';
import { mapCollections, type Kitchen } from './kitchen';
import type { OperationResult } from './operations';
import { MutationRefusedError } from './refusal';
import { RowIndex, selectMergedIds, type KeySelector } from './rowIndex';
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

export const MAX_MERGED_ID_COUNT = 20;

/** One collection during a mutation. The first write copies it, so the original is never modified. */
export class CollectionDraft<DraftRow extends Row> {
  private readonly original: ReadonlyMap<string, DraftRow>;
  private readonly context: MutationContext;
  private readonly indexes = new Map<KeySelector<DraftRow>, RowIndex<DraftRow>>();
  private copy: Map<string, DraftRow> | null = null;

  constructor(original: ReadonlyMap<string, DraftRow>, context: MutationContext) {
    this.original = original;
    this.context = context;
  }

  get rows(): ReadonlyMap<string, DraftRow> {
    return this.copy ?? this.original;
  }

  /** Returns the row with `id`, or the row that `id` merged into. */
  findRow(id: string): DraftRow | undefined {
    return this.rows.get(id) ?? this.listByKey(selectMergedIds, id)[0];
  }

  /**
   * True if `operation` would delete or overwrite a whole row through an id that merged into it. Its device did
   * not know of the merge, so the row also holds another member's addition.
   */
  wouldDiscardMerge({ type, id }: { type: string; id: string }): boolean {
    return (type === 'delete' || type === 'restore') && !this.rows.has(id) && this.findRow(id) !== undefined;
  }

  requireRow(id: string): DraftRow {
    const row = this.findRow(id);
    if (!row) throw new MutationRefusedError('item_not_found', `no row has the id ${id}`);
    return row;
  }

  /**
   * Returns the rows that have `key`, ordered by id, so that the server and every device choose the same one.
   * The index is built on first use and cached by the identity of `selectKeys`.
   */
  listByKey(selectKeys: KeySelector<DraftRow>, key: string): DraftRow[] {
    const index = this.indexes.get(selectKeys) ?? new RowIndex(selectKeys, this.rows);
    this.indexes.set(selectKeys, index);
    return index
      .listIds(key)
      .sort()
      .flatMap((id) => this.rows.get(id) ?? []);
  }

  /** Returns `id`, or if a row already answers to it, an id that the server and every device derive alike. */
  getUnusedId(id: string): string {
    let unusedId = id;
    while (this.findRow(unusedId)) unusedId = deriveUuid(unusedId, deriveUuid.URL);
    return unusedId;
  }

  /** Creates the row `id`, or overwrites every field of the existing one. */
  put(id: string, fields: RowFields<DraftRow>): DraftRow {
    const existing = this.findRow(id) ?? { id, version: 0, mergedIds: [] };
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

  /** Makes `row` stop answering to `ids`. */
  unmerge(row: DraftRow, ids: string[]): DraftRow {
    return this.write({ ...row, mergedIds: row.mergedIds.filter((id) => !ids.includes(id)) });
  }

  /** Deleting an absent row is not an error: another member deleted it first. */
  delete(id: string): OperationResult {
    const row = this.findRow(id);
    if (!row) return { id };
    this.indexes.forEach((index) => index.remove(row));
    this.getWritableRows().delete(row.id);
    return { id: row.id };
  }

  /** Returns the result of overwriting `row`, which identifies the other member if `baseVersion` is stale. */
  describeOverwrite(row: DraftRow, baseVersion: number): OperationResult {
    const isConflict = row.version !== baseVersion && row.updatedBy !== this.context.userId;
    return isConflict && row.updatedBy ? { id: row.id, changedBy: row.updatedBy } : { id: row.id };
  }

  private write(row: DraftRow): DraftRow {
    const { now, userId } = this.context;
    const written = { ...row, version: row.version + 1, updatedAt: now, updatedBy: userId };
    const previous = this.rows.get(row.id);
    this.indexes.forEach((index) => {
      if (previous) index.remove(previous);
      index.add(written);
    });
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
