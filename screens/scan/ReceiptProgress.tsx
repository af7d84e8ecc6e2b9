import type { LocalFile } from '../../adapters/files';
import { Button, ScannedPhoto } from '../../components';
import { MessageLayout } from './MessageLayout';

interface ReceiptProgressProps {
  screenTitle: string;
  photo: LocalFile;
  onCancel: () => void;
}

export function ReceiptProgress({ screenTitle, photo, onCancel }: ReceiptProgressProps) {
  return (
    <MessageLayout
      screenTitle={screenTitle}
      picture={<ScannedPhoto uri={photo.uri} />}
      title="Reading your receipt…"
      message="This takes a few seconds."
    >
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </MessageLayout>
  );
}
