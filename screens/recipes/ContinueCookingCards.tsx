import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { Card, IconButton, RecipePicture, Text, useIsLargeText } from '../../components';
import { formatCountdown, type CookingTimer, type Recipe } from '../../domain';
import { useCookingStore } from '../../hooks/useCookingStore';
import { useRecipes } from '../../hooks/useRecipes';
import { useRemainingMs } from '../../hooks/useRemainingMs';
import { useStopCooking } from '../../hooks/useStopCooking';
import type { CookingSession } from '../../stores/cookingStore';

function TimeLeft({ timer }: { timer: CookingTimer }) {
  return ` · ${formatCountdown(useRemainingMs(timer))} left`;
}

function ContinueCookingCard({ session, recipe }: { session: CookingSession; recipe: Recipe }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const stopCooking = useStopCooking();
  const { recipeId, servings, stepIndex, timers } = session;
  const [nextTimer] = timers
    .filter((timer) => timer.state === 'running')
    .sort((first, second) => first.endsAt - second.endsAt);

  return (
    <Card tone="primary" className="mx-5 mb-2 mt-1 flex-row items-center pr-1">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Cooking', { recipeId, servings })}
        className="flex-1 flex-row items-center gap-3 p-2.5 active:opacity-70"
      >
        {!isLargeText && (
          <RecipePicture recipe={recipe} size="thumbnail" className="h-16 w-16 rounded-input" />
        )}
        <View className="flex-1">
          <Text variant="overline" color="primary">
            Continue cooking
          </Text>
          <Text variant="card" numberOfLines={2}>
            {recipe.title}
          </Text>
          <Text variant="caption">
            Step {Math.min(stepIndex + 1, recipe.steps.length)} of {recipe.steps.length}
            {nextTimer && <TimeLeft timer={nextTimer} />}
          </Text>
        </View>
      </Pressable>
      <IconButton
        variant="ghost"
        icon={X}
        label={`Stop cooking ${recipe.title}`}
        onPress={() => stopCooking(recipeId)}
      />
    </Card>
  );
}

export function ContinueCookingCards() {
  const sessions = useCookingStore((state) => state.sessions);
  const { recipesById } = useRecipes();

  return sessions.map((session) => {
    const recipe = recipesById.get(session.recipeId);
    return recipe && <ContinueCookingCard key={recipe.id} session={session} recipe={recipe} />;
  });
}
