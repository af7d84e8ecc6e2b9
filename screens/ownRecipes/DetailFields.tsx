import { useFormikContext } from 'formik';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Chip, Field, FormTextField, MEAL_TYPE_LABELS, useIsLargeText } from '../../components';
import { MEAL_TYPES, type MealType } from '../../domain';
import type { RecipeFormValues } from '../../stores/recipeDraftStore';

const TITLE_STYLE = { minHeight: 46 };
const DESCRIPTION_STYLE = { minHeight: 72 };

export function DetailFields() {
  const { values, setFieldValue } = useFormikContext<RecipeFormValues>();
  const isLargeText = useIsLargeText();
  const numberFieldClassName = isLargeText ? undefined : 'flex-1';

  function toggleMealType(toggledType: MealType) {
    const mealTypes = MEAL_TYPES.filter((type) => values.mealTypes.includes(type) !== (type === toggledType));
    void setFieldValue('mealTypes', mealTypes);
  }

  return (
    <>
      <FormTextField
        name="title"
        label="Title"
        placeholder="What do you call it?"
        multiline
        style={TITLE_STYLE}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <FormTextField
        name="description"
        label="Description"
        placeholder="Where it's from, or why you love it"
        multiline
        style={DESCRIPTION_STYLE}
      />
      <View className={isLargeText ? 'gap-4' : 'flex-row gap-3'}>
        <FormTextField
          name="servingsText"
          label="Servings"
          icon={Users}
          inputMode="numeric"
          selectTextOnFocus
          className={numberFieldClassName}
        />
        <FormTextField
          name="minutesText"
          label="Total minutes"
          placeholder="Optional"
          icon={Clock}
          inputMode="numeric"
          selectTextOnFocus
          className={numberFieldClassName}
        />
      </View>
      <Field label="Good for">
        <View className="flex-row flex-wrap gap-x-2">
          {MEAL_TYPES.map((type) => (
            <Chip
              key={type}
              label={MEAL_TYPE_LABELS[type]}
              isSelected={values.mealTypes.includes(type)}
              onPress={() => toggleMealType(type)}
            />
          ))}
        </View>
      </Field>
    </>
  );
}
