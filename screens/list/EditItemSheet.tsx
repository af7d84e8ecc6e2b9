import { FormikProvider, useFormik, type FormikErrors } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import {
  AmountFields,
  Button,
  CategoryField,
  FormTextField,
  Sheet,
  SheetBody,
  validateNameText,
  validateQuantityText,
} from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import {
  cleanName,
  findCurrentRow,
  omitUndefined,
  parseQuantityInput,
  pickChangedFields,
  roundQuantity,
  type Category,
  type ListFields,
  type ListItem,
  type ListSource,
  type Unit,
} from '../../domain';
import { useMemberName } from '../../hooks/useHousehold';
import { useListActions } from '../../hooks/useListActions';
import { NeededFor } from './NeededFor';

interface ItemFormValues {
  name: string;
  quantityText: string;
  unit: Unit;
  category: Category;
}

const SOURCE_SUFFIXES: Record<ListSource, string> = {
  app: '',
  voice: ' by voice',
  plan: ' from the plan',
  recipe: ' from a recipe',
};

interface EditItemSheetProps {
  /** The item as it was when the sheet opened; null while the sheet is closed. */
  item: ListItem | null;
  onClose: () => void;
}

export function EditItemSheet({ item, onClose }: EditItemSheetProps) {
  const authorName = useMemberName(item?.addedBy ?? null);
  const subtitle = item && authorName ? `${authorName} added this${SOURCE_SUFFIXES[item.source]}` : undefined;

  return (
    <Sheet isOpen={item !== null} onClose={onClose} title="Edit item" subtitle={subtitle} hasOwnBody>
      {item && <ItemForm key={item.id} item={item} onClose={onClose} />}
    </Sheet>
  );
}

function ItemForm({ item, onClose }: { item: ListItem; onClose: () => void }) {
  const { kitchenStore } = useHouseholdServices();
  const { addItems, updateItem, deleteItem } = useListActions();

  const findCurrentItem = () => findCurrentRow(kitchenStore.getState().kitchen.list, item.id);
  const form = useFormik<ItemFormValues>({
    initialValues: {
      name: item.name,
      quantityText: item.quantity?.toString() ?? '',
      unit: item.unit ?? 'pcs',
      category: item.category,
    },
    validate: validateItemForm,
    onSubmit(values) {
      if (saveItem(toListFields(values))) onClose();
    },
  });

  /** Returns false if the change was refused. */
  function saveItem(fields: EditedFields): boolean {
    const changedFields = pickChangedFields(item, fields);
    if (Object.keys(changedFields).length === 0) return true;
    // An item that another member removed meanwhile is added again, so the typed text is not lost.
    return (findCurrentItem() ? updateItem(item, changedFields) : addItems([fields])) !== null;
  }

  function removeItem() {
    onClose();
    deleteItem(findCurrentItem() ?? item);
  }

  return (
    <FormikProvider value={form}>
      <SheetBody
        actions={
          <>
            <Button variant="dangerGhost" icon={Trash} label="Delete" onPress={removeItem} />
            <Button label="Save" className="grow" onPress={() => form.handleSubmit()} />
          </>
        }
      >
        <FormTextField
          name="name"
          label="Name"
          returnKeyType="done"
          onSubmitEditing={() => form.handleSubmit()}
        />
        <AmountFields
          placeholder="Optional"
          quantityText={form.values.quantityText}
          unit={form.values.unit}
          error={form.submitCount > 0 ? form.errors.quantityText : undefined}
          onChangeQuantityText={(text) => form.setFieldValue('quantityText', text)}
          onChangeUnit={(unit) => form.setFieldValue('unit', unit)}
        />
        <CategoryField
          value={form.values.category}
          hint={form.values.category === item.category ? undefined : 'Remembered for next time'}
          onChange={(category) => form.setFieldValue('category', category)}
        />
        <NeededFor item={item} onNavigate={onClose} />
      </SheetBody>
    </FormikProvider>
  );
}

function validateItemForm({ name, quantityText }: ItemFormValues): FormikErrors<ItemFormValues> {
  return omitUndefined({
    name: validateNameText(name),
    quantityText: validateQuantityText(quantityText, { isOptional: true }),
  });
}

type EditedFields = Omit<ListFields, 'checked'>;

function toListFields({ name, quantityText, unit, category }: ItemFormValues): EditedFields {
  const quantity = parseQuantityInput(quantityText);
  const amount = quantity === null ? { quantity, unit: null } : { quantity: roundQuantity(quantity), unit };
  return { name: cleanName(name), category, ...amount };
}
