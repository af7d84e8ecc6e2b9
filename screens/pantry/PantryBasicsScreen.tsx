import pluralize from 'pluralize';
import { memo, useDeferredValue, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button, Chip, FoodIcon, SectionHeader, StackScreen, Text } from '../../components';
import { isReadyToCook, rankRecipes } from '../../domain';
import { useKitchenMutation } from '../../hooks/useKitchenMutation';
import { useRecipes } from '../../hooks/useRecipes';
import type { RootScreenProps } from '../../navigation/types';
import { BASIC_FOODS, BASIC_GROUPS, type BasicFood } from './basics';

export function PantryBasicsScreen({ navigation }: RootScreenProps<'PantryBasics'>) {
  const mutate = useKitchenMutation();
  const [selectedFoods, setSelectedFoods] = useState<readonly BasicFood[]>([]);
  const deferredFoods = useDeferredValue(selectedFoods);
  const isAddedRef = useRef(false);
  const isAllSelected = selectedFoods.length === BASIC_FOODS.length;
  const itemCountLabel = pluralize('item', selectedFoods.length, true);

  function toggleFood(food: BasicFood) {
    setSelectedFoods((foods) =>
      foods.includes(food) ? foods.filter((other) => other !== food) : [...foods, food],
    );
  }

  // No expiry date is proposed, because these foods were bought at an unknown time.
  function addSelectedFoods() {
    if (isAddedRef.current) return;
    const operations = selectedFoods.map((fields) => ({ type: 'create' as const, id: createUuid(), fields }));
    const undoMessage = `${itemCountLabel} added to your pantry`;
    isAddedRef.current = mutate({ collection: 'pantry', operations }, { undoMessage }) !== null;
    if (isAddedRef.current) navigation.popTo('Tabs', { screen: 'Recipes' });
  }

  return (
    <StackScreen
      title="The basics"
      actions={
        <Button
          variant="secondary"
          size="small"
          label={isAllSelected ? 'Clear all' : 'Select all'}
          onPress={() => setSelectedFoods(isAllSelected ? [] : BASIC_FOODS)}
        />
      }
      footer={
        <>
          <ReadyRecipeCount foods={deferredFoods} />
          <Button
            label={selectedFoods.length === 0 ? 'Add to pantry' : `Add ${itemCountLabel}`}
            isDisabled={selectedFoods.length === 0}
            onPress={addSelectedFoods}
          />
        </>
      }
    >
      <ScrollView contentContainerClassName="gap-3 px-5 pb-3">
        <Text color="foreground-muted" className="pb-1">
          Tap what you have at home. You can change amounts and add dates later.
        </Text>
        {BASIC_GROUPS.map(({ title, foods }) => (
          <View key={title} className="gap-1">
            <SectionHeader variant="overline" title={title} />
            <View className="flex-row flex-wrap gap-x-2">
              {foods.map((food) => (
                <Chip
                  key={food.name}
                  label={food.name}
                  leading={<FoodIcon name={food.name} size={20} />}
                  isSelected={selectedFoods.includes(food)}
                  onPress={() => toggleFood(food)}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </StackScreen>
  );
}

const ReadyRecipeCount = memo(function ReadyRecipeCount({ foods }: { foods: readonly BasicFood[] }) {
  const { recipes } = useRecipes();
  const readyCount =
    foods.length === 0 ? 0 : rankRecipes(recipes, foods).filter(({ match }) => isReadyToCook(match)).length;

  return (
    <Text
      role="status"
      variant="captionStrong"
      color={readyCount > 0 ? 'success' : 'foreground-muted'}
      className="text-center"
    >
      {readyCount > 0
        ? `${pluralize('recipe', readyCount, true)} ready to cook`
        : 'We assume salt, pepper and oil'}
    </Text>
  );
});
