import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { getErrorMessage } from '../../services/api/errorMessages';
import { getErrorCode, UNREACHABLE_CODE } from '../../services/api/errors';

interface ReceiptFailure {
  icon: LucideIcon;
  title: string;
  message: string;
}

const UNREADABLE: ReceiptFailure = {
  icon: ReceiptText,
  title: "Couldn't read this receipt",
  message: 'Lay it flat in good light, and fill the frame with the list of items.',
};

/** `error` is null if the API found no product in the photo. */
export function describeReceiptFailure(error: Error | null, isOnline: boolean): ReceiptFailure {
  if (error === null) return UNREADABLE;

  switch (getErrorCode(error)) {
    case UNREACHABLE_CODE:
      return isOnline
        ? { ...UNREADABLE, message: "The server didn't answer. Check your connection and try again." }
        : {
            icon: CloudOff,
            title: "You're offline",
            message: "Try again when you're back online, or keep the receipt for later.",
          };
    case 'reader_busy':
      return {
        icon: Hourglass,
        title: 'The reader is busy',
        message: 'Other receipts are ahead of yours. Try again in a minute.',
      };
    case 'rate_limited':
      return {
        icon: Hourglass,
        title: "That's a lot of receipts",
        message: 'Wait a while before you scan the next one.',
      };
    case 'image_too_large':
    case 'payload_too_large':
      return {
        icon: ImageOff,
        title: 'That photo is too large',
        message: 'Choose a smaller one, or take a new photo.',
      };
    case 'invalid_image':
      return {
        icon: ImageOff,
        title: "That photo won't open",
        message: 'Choose a JPEG or PNG, or take a new photo.',
      };
    case 'reader_timeout':
      return UNREADABLE;
    default:
      return { ...UNREADABLE, message: getErrorMessage(error) };
  }
}
