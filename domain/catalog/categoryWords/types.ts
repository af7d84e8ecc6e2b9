import type { Category } from '../../categories';

/** Comma-separated words and phrases of up to four words, by the category that they indicate. */
export type WordLists = Partial<Record<Category, string>>;
