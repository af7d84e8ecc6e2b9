import { useFocusEffect } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Footer, IconButton, ProgressBar, RecipeUnavailable, Screen, Text } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { Recipe } from '../../domain';
import { useRecipes } from '../../hooks/useRecipes';
import { useStopCooking } from '../../hooks/useStopCooking';
import type { RootScreenProps } from '../../navigation/types';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import { OtherTimersRow } from './OtherTimersRow';
import { OverviewSheet } from './OverviewSheet';
import { StepContent } from './StepContent';
import { StepSwipeArea } from './StepSwipeArea';
import { useCookingSession } from './useCookingSession';

const MAX_PROGRESS_SEGMENTS = 16;

function useKeepAwakeWhileFocused(): void {
  const { keepAwake } = useAdapters();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
}

/** Closing, like Android's back button, keeps the progress and the timers. Only "Stop cooking" discards them. */
function CookingSteps({ recipe, navigation, route }: RootScreenProps<'Cooking'> & { recipe: Recipe }) {
  const { session, isLastStep, goToStep, startStepTimer } = useCookingSession(recipe, route.params);
  const { recipeId, servings, planEntryId, stepIndex } = session;
  const stopCooking = useStopCooking();
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  useKeepAwakeWhileFocused();

  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  return (
    <Screen>
      <View className="flex-row items-center gap-3 px-5 pb-3.5 pt-2.5">
        <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          className="flex-1 text-center"
        >
          {recipe.title}
        </Text>
        <IconButton icon={List} label="All ingredients and steps" onPress={() => setIsOverviewOpen(true)} />
      </View>
      <ProgressBar
        label="Recipe progress"
        value={stepIndex + 1}
        max={Math.max(recipe.steps.length, 1)}
        isSegmented={recipe.steps.length <= MAX_PROGRESS_SEGMENTS}
        className="mx-5 pb-3"
      />
      <ScrollView ref={scrollViewRef} contentContainerClassName="grow">
        <StepSwipeArea onSwipe={(stepOffset) => goToStep(stepIndex + stepOffset)}>
          <StepContent recipe={recipe} session={session} onStartTimer={startStepTimer} />
        </StepSwipeArea>
      </ScrollView>
      <Footer>
        <OtherTimersRow session={session} onSelectStep={goToStep} />
        <View className="flex-row gap-2.5">
          <Button
            variant="secondary"
            label="Back"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            isDisabled={stepIndex === 0}
            onPress={() => goToStep(stepIndex - 1)}
            className="min-w-24"
          />
          <Button
            label={isLastStep ? 'Finish' : 'Next step'}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            onPress={() =>
              isLastStep
                ? navigation.navigate('FinishCooking', { recipeId, servings, planEntryId })
                : goToStep(stepIndex + 1)
            }
            className="flex-1"
          />
        </View>
      </Footer>
      <OverviewSheet
        recipe={recipe}
        session={session}
        isOpen={isOverviewOpen}
        onClose={() => setIsOverviewOpen(false)}
        onSelectStep={goToStep}
        onStop={() => {
          stopCooking(recipeId);
          navigation.goBack();
        }}
      />
    </Screen>
  );
}

export function CookingScreen(props: RootScreenProps<'Cooking'>) {
  const recipe = useRecipes().recipesById.get(props.route.params.recipeId);
  return recipe ? <CookingSteps key={recipe.id} recipe={recipe} {...props} /> : <RecipeUnavailable />;
}
