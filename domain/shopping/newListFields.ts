import { categorizeItem } from '../catalog';
import type { NewListFields } from '../kitchen';
import type { ParsedItem } from '../text';

/** Sets the category only if the text implied it ("a can of corn"), so a household's correction still applies. */
export function toNewListFields({ name, quantity, unit, category }: ParsedItem): NewListFields {
  return { name, quantity, unit, ...(category !== categorizeItem(name) && { category }) };
}
