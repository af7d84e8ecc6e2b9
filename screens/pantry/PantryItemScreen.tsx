import { FormikProvider, useFormik } from 'formik';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, Dialog, FormScreen, IconButton } from '../../components';
import { findCurrentRow, findPantryMergeTarget, type PantryItem } from '../../domain';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps, RootStackParamList, ScannedBarcode } from '../../navigation/types';
import { ItemFields } from './ItemFields';
import {
  completeItemValues,
  toEditableFields,
  toItemValues,
  validateItemValues,
  type ItemFormValues,
} from './itemFormValues';
import { usePantryItemActions } from './usePantryItemActions';
import { useSavePantryItem } from './useSavePantryItem';

type Destination = 'Tabs' | 'ScanBarcode';

export function PantryItemScreen({ navigation, route: { params = {} } }: RootScreenProps<'PantryItem'>) {
  const { itemId, scanned } = params;
  const today = useToday();
  const kitchen = useKitchenStore((state) => state.kitchen);
  const currentItem = itemId ? findCurrentRow(kitchen.pantry, itemId) : undefined;
  const [openedItem] = useState(currentItem);
  const { createItem, updateItem } = useSavePantryItem();
  const { addItemToList, deleteItem } = usePantryItemActions();
  const proposalContext = { kitchen, today, productLocation: scanned?.product?.location };

  const validateValues = (values: ItemFormValues) =>
    validateItemValues(values, currentItem !== undefined && openedItem?.quantity === 0);

  const form = useFormik<ItemFormValues>({
    initialValues: openedItem ? toItemValues(openedItem) : getNewItemValues(params),
    validate: validateValues,
    // `submitForm` saves instead: Formik's submission renders the whole form twice before it calls this.
    onSubmit: async () => {},
  });
  const { dialogProps, leaveWithoutAsking } = useDiscardConfirmation(form.dirty);
  const shownValues = completeItemValues(form.values, proposalContext);

  function saveItem(values: ItemFormValues): boolean {
    const fields = toEditableFields(completeItemValues(values, proposalContext));
    if (openedItem && currentItem) return updateItem(openedItem, fields);
    if (openedItem) return createItem({ ...fields, barcode: openedItem.barcode, source: openedItem.source });
    return createItem(scanned ? { ...fields, barcode: scanned.barcode, source: 'barcode' } : fields);
  }

  function submitForm(destination: Destination) {
    const hasErrors = Object.keys(validateValues(form.values)).length > 0;
    // Formik's submission shows the errors and focuses the first invalid field.
    if (hasErrors) void form.submitForm();
    else if (saveItem(form.values)) leaveWithoutAsking(() => navigation.popTo(destination));
  }

  function deleteAndLeave(item: PantryItem) {
    if (deleteItem(item)) leaveWithoutAsking(() => navigation.popTo('Tabs'));
  }

  return (
    <FormScreen
      title={openedItem ? 'Edit item' : 'Add item'}
      actions={
        currentItem && (
          <>
            <IconButton
              icon={ListPlus}
              label="Add to shopping list"
              onPress={() => addItemToList(currentItem)}
            />
            <IconButton
              icon={Trash2}
              color="danger"
              label="Delete"
              onPress={() => deleteAndLeave(currentItem)}
            />
          </>
        )
      }
      footer={
        <View className="flex-row flex-wrap gap-2.5">
          {scanned && (
            <Button
              variant="secondary"
              label="Save and scan next"
              onPress={() => submitForm('ScanBarcode')}
              className="shrink grow"
            />
          )}
          <Button label="Save" onPress={() => submitForm('Tabs')} className="grow" />
        </View>
      }
    >
      {scanned && <ScanResult {...scanned} />}
      {openedItem && !currentItem && (
        <Banner
          tone="warning"
          title="Someone deleted this item"
          message="Save to put it back with your changes."
        />
      )}
      <FormikProvider value={form}>
        <ItemFields
          values={shownValues}
          mergeTarget={currentItem ? undefined : findPantryMergeTarget(kitchen.pantry, shownValues)}
          today={today}
        />
      </FormikProvider>
      <Dialog {...dialogProps} />
    </FormScreen>
  );
}

function getNewItemValues({
  scanned,
  name = '',
  location,
}: NonNullable<RootStackParamList['PantryItem']>): ItemFormValues {
  if (!scanned?.product) return { name, location };
  const { product } = scanned;
  return {
    name: product.name,
    quantityText: String(product.quantity),
    unit: product.unit,
    category: product.category,
  };
}

function ScanResult({ barcode, product }: ScannedBarcode) {
  return (
    <Banner
      tone={product ? 'success' : 'info'}
      icon={ScanBarcode}
      title={`Barcode ${barcode}`}
      message={
        product
          ? 'Found it. Check the details and save.'
          : "We couldn't look this one up. Give it a name to add it."
      }
    />
  );
}
