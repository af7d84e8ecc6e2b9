import type { EntityManager } from 'typeorm';
import { LIMITS, type OwnRecipeOperation } from '../../../../domain';
import { assertValidImage } from '../../http/imageUpload';
import { createId } from '../../ids';
import { commitMutation, type Author } from '../../kitchen/commitMutation';
import { COLLECTION_ENTITIES } from '../../kitchen/entities';
import { savePhotos, type NewPhoto } from '../../photos/photoStore';
import { resizePhoto, restorePhoto } from '../../photos/resizePhoto';
import { findLibraryRecipe } from '../../recipes/library';
import { appendResults } from './importRecords';
import type { ImportItem, LibraryPhotoItem, RecipeItem } from './reading/types';
import type { ImportResult } from './schemas';

/** Collects items and stores them in one transaction, so that devices sync once per batch and not per recipe. */
export class ImportBatch {
  private readonly results: ImportResult[] = [];
  private readonly operations: OwnRecipeOperation[] = [];
  private readonly photos: NewPhoto[] = [];

  constructor(
    private readonly manager: EntityManager,
    private readonly author: Author,
    private readonly freeRecipeCount: number,
  ) {}

  static async create(manager: EntityManager, author: Author): Promise<ImportBatch> {
    const recipeCount = await manager.countBy(COLLECTION_ENTITIES.ownRecipes, {
      householdId: author.householdId,
    });
    return new ImportBatch(manager, author, LIMITS.ownRecipes - recipeCount);
  }

  async addItem(item: ImportItem): Promise<void> {
    if (item.kind === 'recipe') this.results.push(await this.addRecipe(item));
    else if (item.kind === 'libraryPhoto') this.results.push(await this.addLibraryPhoto(item));
    else this.results.push({ kind: 'recipe', title: item.title, status: 'failed', failure: item.failure });
  }

  async commit(importId: string): Promise<void> {
    const { author, operations, photos, results } = this;
    await this.manager.transaction(async (transaction) => {
      if (operations.length > 0)
        await commitMutation(transaction, author, createId(), { collection: 'ownRecipes', operations });
      if (photos.length > 0) await savePhotos(transaction, author, photos);
      await appendResults(transaction, importId, results);
    });
  }

  private async addRecipe({ recipeId, content, photo, isFromExport }: RecipeItem): Promise<ImportResult> {
    const subject = { kind: 'recipe', title: content.title } as const;
    if (await this.hasRow('ownRecipes', recipeId)) return { ...subject, status: 'duplicate', recipeId };
    if (this.operations.length >= this.freeRecipeCount)
      return { ...subject, status: 'failed', failure: { code: 'household_full' } };

    this.operations.push({ type: 'create', id: recipeId, fields: content });
    const isPhotoUnreadable = photo !== null && !(await this.addPhoto(recipeId, photo, isFromExport));
    return { ...subject, status: 'imported', recipeId, ...(isPhotoUnreadable && { isPhotoUnreadable }) };
  }

  private async addLibraryPhoto({ recipeId, photo }: LibraryPhotoItem): Promise<ImportResult> {
    const recipe = await findLibraryRecipe(this.manager, recipeId);
    const subject = { kind: 'libraryPhoto', title: recipe?.title ?? recipeId } as const;
    if (await this.hasRow('recipePhotos', recipeId)) return { ...subject, status: 'duplicate', recipeId };
    return recipe && (await this.addPhoto(recipeId, photo, true))
      ? { ...subject, status: 'imported', recipeId }
      : { ...subject, status: 'failed', failure: { code: 'unreadable' } };
  }

  /** Returns false if `image` is not an image that an upload would accept. */
  private async addPhoto(recipeId: string, image: Buffer, isFromExport: boolean): Promise<boolean> {
    try {
      await assertValidImage(image);
      const images = await (isFromExport ? restorePhoto(image) : resizePhoto(image));
      this.photos.push({ ...images, recipeId, photoId: createId() });
      return true;
    } catch {
      return false;
    }
  }

  private async hasRow(collection: 'ownRecipes' | 'recipePhotos', id: string): Promise<boolean> {
    if (this.results.some(({ recipeId }) => recipeId === id)) return true;
    return this.manager.existsBy(COLLECTION_ENTITIES[collection], {
      householdId: this.author.householdId,
      id,
    });
  }
}
