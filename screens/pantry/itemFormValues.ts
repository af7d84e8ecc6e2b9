import type { FormikErrors } from 'formik';
import { validateNameText, validateQuantityText } from '../../components';
import {
  cleanName,
  findFood,
  findPantryMergeTarget,
  getDefaultLocation,
  getItemCategory,
  normalizeName,
  omitUndefined,
  parseItemText,
  parseQuantityInput,
  proposeExpiryDate,
  roundQuantity,
  type CalendarDate,
  type Kitchen,
  type PantryFields,
  type PantryItem,
  type StorageLocation,
  type Unit,
} from '../../domain';

export type EditableFields = Omit<PantryFields, 'barcode'>;

/** What the form shows. */
export interface CompleteItemValues extends Omit<EditableFields, 'quantity'> {
  quantityText: string;
}

/** What the user entered. An omitted field has not been chosen, so it follows the name. */
export type ItemFormValues = Pick<CompleteItemValues, 'name'> & Partial<CompleteItemValues>;

const PROPOSED_QUANTITIES: Record<Unit, number> = { pcs: 1, pack: 1, kg: 1, l: 1, g: 250, ml: 500 };

interface ProposalContext {
  kitchen: Pick<Kitchen, 'pantry' | 'itemHistory'>;
  today: CalendarDate;
  /** Where a scanned product is usually kept. */
  productLocation?: StorageLocation;
}

/** Moves an amount typed into the name ("2 kg potatoes") to its fields, unless a quantity was entered. */
export function extractTypedAmount(values: ItemFormValues): ItemFormValues {
  const { name, quantity, unit } = parseItemText(values.name);
  if (values.quantityText !== undefined || name === '' || quantity === null || unit === null) return values;
  return { unit, ...values, name, quantityText: String(quantity) };
}

/** Fills each omitted field of `values` from a pantry row of the same name, or else from the catalog. */
export function completeItemValues(
  enteredValues: ItemFormValues,
  { kitchen, today, productLocation }: ProposalContext,
): CompleteItemValues {
  const values = extractTypedAmount(enteredValues);
  const { name } = values;
  const normalizedName = normalizeName(name);
  const namesake = [...kitchen.pantry.values()].find((item) => item.normalizedName === normalizedName);
  const unit = values.unit ?? namesake?.unit ?? findFood(name)?.unit ?? 'pcs';
  const category = values.category ?? namesake?.category ?? getItemCategory(kitchen.itemHistory, name);
  const location =
    values.location ??
    findPantryMergeTarget(kitchen.pantry, { name, unit, category })?.location ??
    productLocation ??
    getDefaultLocation(name, category);

  return {
    name,
    quantityText: values.quantityText ?? String(PROPOSED_QUANTITIES[unit]),
    unit,
    category,
    location,
    expiresOn: values.expiresOn === undefined ? proposeExpiryDate(name, location, today) : values.expiresOn,
  };
}

export function toItemValues(item: PantryItem): CompleteItemValues {
  const { name, quantity, unit, location, category, expiresOn } = item;
  return { name, quantityText: String(quantity), unit, location, category, expiresOn };
}

/** `isUsedUp` lets an item whose stored quantity is 0 keep it. */
export function validateItemValues(
  enteredValues: ItemFormValues,
  isUsedUp: boolean,
): FormikErrors<ItemFormValues> {
  const { name, quantityText } = extractTypedAmount(enteredValues);
  return omitUndefined({
    name: validateNameText(name),
    quantityText:
      quantityText === undefined
        ? undefined
        : validateQuantityText(quantityText, { isZeroAllowed: isUsedUp }),
  });
}

/** `values` must have passed `validateItemValues`. */
export function toEditableFields({ name, quantityText, ...choices }: CompleteItemValues): EditableFields {
  return {
    ...choices,
    name: cleanName(name),
    quantity: roundQuantity(parseQuantityInput(quantityText) ?? 0),
  };
}
