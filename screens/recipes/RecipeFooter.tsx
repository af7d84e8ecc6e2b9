import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Footer, IconButton } from '../../components';
import { LIMITS, type Recipe } from '../../domain';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import { AddToPlanSheet } from '../plan';

/** The window width, at normal text size, from which both buttons fit with their labels. */
const MIN_WIDTH_WITH_LABELS = 360;

interface RecipeFooterProps {
  recipe: Recipe;
  /** Undefined until servings are chosen, so that the plan can use its own default. */
  chosenServings?: number;
  planEntryId?: string;
  isInProgress: boolean;
}

export function RecipeFooter({ recipe, chosenServings, planEntryId, isInProgress }: RecipeFooterProps) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isPlanSheetOpen, setIsPlanSheetOpen] = useState(false);
  const planButtonProps = {
    icon: CalendarPlus,
    label: 'Add to plan',
    onPress: () => setIsPlanSheetOpen(true),
  };
  const servings = chosenServings ?? recipe.servings;

  return (
    <Footer>
      <View className="flex-row items-center gap-2.5">
        {width / fontScale >= MIN_WIDTH_WITH_LABELS ? (
          <Button variant="secondary" {...planButtonProps} />
        ) : (
          <IconButton size="large" {...planButtonProps} />
        )}
        <Button
          label={isInProgress ? 'Resume cooking' : 'Start cooking'}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          onPress={() => navigation.navigate('Cooking', { recipeId: recipe.id, servings, planEntryId })}
          className="flex-1"
        />
      </View>
      <AddToPlanSheet
        recipe={recipe}
        servings={chosenServings && Math.min(chosenServings, LIMITS.servings)}
        isOpen={isPlanSheetOpen}
        onClose={() => setIsPlanSheetOpen(false)}
      />
    </Footer>
  );
}
