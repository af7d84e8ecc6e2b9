import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { ActionSheet, type SheetProps } from '../../components';

export function AddItemMenu(sheetProps: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const navigation = useNavigation();

  return (
    <ActionSheet
      {...sheetProps}
      title="Add to your pantry"
      actions={[
        {
          label: 'Add item',
          description: 'Type a name and we fill in the rest',
          icon: PencilLine,
          tone: 'primary',
          onPress: () => navigation.navigate('PantryItem'),
        },
        {
          label: 'Scan barcode',
          description: 'Point your camera at a package',
          icon: ScanBarcode,
          tone: 'info',
          onPress: () => navigation.navigate('ScanBarcode'),
        },
        {
          label: 'Scan receipt',
          description: 'Add everything from one photo',
          icon: ReceiptText,
          tone: 'success',
          onPress: () => navigation.navigate('ScanReceipt'),
        },
      ]}
    />
  );
}
