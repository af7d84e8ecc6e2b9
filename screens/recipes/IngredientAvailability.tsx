import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import pluralize from 'pluralize';
import { useMemo } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Deferred,
  Icon,
  IngredientAmountRow,
  RowGroup,
  Stepper,
  Text,
} from '../../components';
import { getFoodKey, LIMITS, type IngredientStatus, type Recipe } from '../../domain';
import { useAddMissingToList } from '../../hooks/useAddMissingToList';
import { useKitchenRows } from '../../hooks/useKitchenRows';

/** Missing ingredients come first, then those that are short, the stocked ones and the staples. */
function getSortRank({ status, shortfall }: IngredientStatus): number {
  if (status === 'have') return shortfall ? 1 : 2;
  return status === 'missing' ? 0 : 3;
}

function isNeeded({ status, shortfall }: IngredientStatus): boolean {
  return status === 'missing' || shortfall !== null;
}

function AvailabilityMark({ status, isOnList }: { status: IngredientStatus; isOnList: boolean }) {
  if (isNeeded(status) && isOnList) return <Badge label="On list" tone="info" />;
  if (status.status === 'missing') return <Badge label="Missing" tone="warning" />;
  if (status.status === 'staple') return <Badge label="Staple" />;

  return (
    <View role="img" aria-label={status.shortfall ? 'Not enough in your pantry' : 'In your pantry'}>
      {status.shortfall ? (
        <Icon icon={CircleAlert} color="warning" size={22} />
      ) : (
        <Icon icon={CircleCheck} color="success" size={22} />
      )}
    </View>
  );
}

interface IngredientAvailabilityProps {
  recipe: Recipe;
  statuses: IngredientStatus[];
  servings: number;
  onChangeServings: (servings: number) => void;
}

export function IngredientAvailability({
  recipe,
  statuses,
  servings,
  onChangeServings,
}: IngredientAvailabilityProps) {
  const addMissingToList = useAddMissingToList();
  const listItems = useKitchenRows('list');
  const listedFoodKeys = useMemo(() => new Set(listItems.map(({ name }) => getFoodKey(name))), [listItems]);
  const sortedStatuses = [...statuses].sort((first, second) => getSortRank(first) - getSortRank(second));
  if (statuses.length === 0) return null;

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="section">
          Ingredients
        </Text>
        <Stepper
          label="servings"
          value={servings}
          onChange={onChangeServings}
          min={1}
          max={Math.max(LIMITS.servings, recipe.servings)}
          formatValue={(value) => pluralize('serving', value, true)}
        />
      </View>
      <Deferred>
        <RowGroup>
          {sortedStatuses.map((status, index) => (
            <IngredientAmountRow
              key={index}
              ingredient={status.ingredient}
              shortfall={status.shortfall}
              trailing={
                <AvailabilityMark
                  status={status}
                  isOnList={listedFoodKeys.has(getFoodKey(status.ingredient.name))}
                />
              }
            />
          ))}
        </RowGroup>
        {statuses.some(isNeeded) && (
          <Button
            variant="secondary"
            size="medium"
            icon={ListPlus}
            label="Add missing to list"
            onPress={() => addMissingToList({ recipe, servings })}
          />
        )}
      </Deferred>
    </View>
  );
}
