import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import pluralize from 'pluralize';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { LocalFile } from '../../../adapters/files';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  formatFileSize,
  ProgressBar,
  Spinner,
  StackScreen,
  Text,
  useBottomInset,
} from '../../../components';
import { useKitchenStore } from '../../../hooks/useKitchenStore';
import type { RecipeImport } from '../../../hooks/useLatestImportQuery';

function CenteredContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerClassName="grow justify-center"
      contentContainerStyle={{ paddingBottom: useBottomInset() }}
    >
      <View className="gap-2">{children}</View>
    </ScrollView>
  );
}

export function UploadProgress({ file, onCancel }: { file: LocalFile; onCancel(): void }) {
  return (
    <StackScreen
      title="Import recipes"
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <CenteredContent>
        <EmptyState
          icon={CloudUpload}
          title="Sending your file"
          message="Keep Sorrel open until it has arrived."
        />
        <Card className="mx-5 flex-row items-center gap-3 p-4">
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {file.name}
            </Text>
            {file.byteCount !== null && <Text variant="caption">{formatFileSize(file.byteCount)}</Text>}
          </View>
          <Spinner label="Sending" />
        </Card>
      </CenteredContent>
    </StackScreen>
  );
}

export function ImportProgress({
  recipeImport: { processedCount, totalCount },
}: {
  recipeImport: RecipeImport;
}) {
  const isOnline = useKitchenStore((state) => state.isOnline);

  return (
    <StackScreen title="Import recipes">
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="You're offline. The import carries on, and its progress shows when you reconnect."
          className="mx-5"
        />
      )}
      <CenteredContent>
        <EmptyState
          foods={['pancakes', 'croissant', 'pie']}
          title="Adding your recipes"
          message="You can leave this screen. They'll appear in Recipes as they arrive."
        />
        <Card className="mx-5 gap-3 p-4">
          <View className="flex-row items-center gap-3">
            <Text variant="bodyStrong" className="flex-1">
              {`${processedCount} of ${pluralize('recipe', totalCount, true)}`}
            </Text>
            <Spinner label="Importing" />
          </View>
          <ProgressBar label="Import progress" value={processedCount} max={totalCount} />
        </Card>
      </CenteredContent>
    </StackScreen>
  );
}
