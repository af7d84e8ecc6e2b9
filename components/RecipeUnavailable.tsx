import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKitchenStatus } from '../hooks/useKitchenStatus';
import { useRecipes } from '../hooks/useRecipes';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { IconButton } from './IconButton';
import { StackScreen } from './Screen';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { StateScrollView } from './StateScrollView';
import { useBottomInset } from './useBottomInset';

function RecipeSkeleton() {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <View className="absolute left-5 z-10 mt-2" style={{ top }}>
        <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      </View>
      <SkeletonGroup label="Loading recipe">
        <Skeleton className="aspect-[4/3] w-full rounded-b-[28px]" />
        <View className="gap-4 p-5">
          <Skeleton className="h-7 w-2/3 rounded-full" />
          <Skeleton className="h-4 w-1/2 rounded-full" />
          <Skeleton className="h-4 rounded-full" />
          <Skeleton className="mt-4 h-5 w-1/3 rounded-full" />
          <Skeleton className="h-64 rounded-card" />
        </View>
      </SkeletonGroup>
    </View>
  );
}

/** The screen for a recipe that is still loading, failed to load or no longer exists. */
export function RecipeUnavailable() {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const sources = [useRecipes(), useKitchenStatus()];
  const failedSource = sources.find(({ status }) => status === 'error');

  if (!failedSource && sources.some(({ status }) => status === 'loading')) return <RecipeSkeleton />;

  return (
    <StackScreen>
      <StateScrollView bottomInset={bottomInset}>
        {failedSource ? (
          <ErrorState title="Couldn't load this recipe" onRetry={failedSource.retry} />
        ) : (
          <EmptyState
            icon={BookX}
            title="This recipe is gone"
            message="Someone in your household may have deleted it."
            action={{
              label: 'Browse recipes',
              onPress: () => navigation.navigate('Tabs', { screen: 'Recipes' }, { pop: true }),
            }}
          />
        )}
      </StateScrollView>
    </StackScreen>
  );
}
