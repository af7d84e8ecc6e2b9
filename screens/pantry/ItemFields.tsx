import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import {
  AmountFields,
  CategoryField,
  Deferred,
  Field,
  FoodIcon,
  FormTextField,
  SegmentedControl,
} from '../../components';
import { formatAmount, proposeExpiryDate, type CalendarDate, type PantryItem } from '../../domain';
import { ExpiryField } from './ExpiryField';
import { FoodSuggestions } from './FoodSuggestions';
import { extractTypedAmount, type CompleteItemValues, type ItemFormValues } from './itemFormValues';
import { LOCATION_OPTIONS } from './locationOptions';

interface ItemFieldsProps {
  values: CompleteItemValues;
  /** The row that saving would add the quantity to. */
  mergeTarget: PantryItem | undefined;
  today: CalendarDate;
}

/** The fields of the enclosing Formik form, which show `values`. */
export function ItemFields({ values, mergeTarget, today }: ItemFieldsProps) {
  const { errors, initialValues, setValues, submitCount } = useFormikContext<ItemFormValues>();
  const quantityInputRef = useRef<TextInput>(null);
  const startsUnnamed = initialValues.name === '';
  const [isSuggesting, setIsSuggesting] = useState(startsUnnamed);
  const isQuantityErrorShown = submitCount > 0 || /[^0.,\s]/.test(values.quantityText);

  function chooseValues(chosenValues: Partial<ItemFormValues>) {
    void setValues((currentValues) => ({ ...currentValues, ...chosenValues }));
  }

  function selectSuggestion(name: string) {
    void setValues((currentValues) => ({ ...extractTypedAmount(currentValues), name }));
    setIsSuggesting(false);
    quantityInputRef.current?.focus();
  }

  return (
    <>
      <View className="gap-1">
        <FormTextField
          name="name"
          label="Name"
          placeholder="What is it?"
          autoFocus={startsUnnamed}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={() => setIsSuggesting(true)}
          onBlur={() => void setValues(extractTypedAmount)}
          onSubmitEditing={() => quantityInputRef.current?.focus()}
          trailing={
            values.name !== '' && (
              <View className="pr-3">
                <FoodIcon name={values.name} category={values.category} size={28} />
              </View>
            )
          }
        />
        {isSuggesting && <FoodSuggestions typedName={values.name} onSelect={selectSuggestion} />}
      </View>
      <AmountFields
        inputRef={quantityInputRef}
        quantityText={values.quantityText}
        unit={values.unit}
        // A typed number is meant in the displayed unit, which must then stop following the name.
        onChangeQuantityText={(quantityText) =>
          chooseValues(values.name === '' ? { quantityText } : { quantityText, unit: values.unit })
        }
        onChangeUnit={(unit) => chooseValues({ unit })}
        error={isQuantityErrorShown ? errors.quantityText : undefined}
        hint={
          mergeTarget && `Adds to the ${formatAmount(mergeTarget)} already in the ${mergeTarget.location}`
        }
      />
      <Deferred>
        <Field label="Location">
          <SegmentedControl
            label="Location"
            options={LOCATION_OPTIONS}
            value={values.location}
            onChange={(location) => chooseValues({ location })}
          />
        </Field>
        <ExpiryField
          value={values.expiresOn}
          typicalDate={proposeExpiryDate(values.name, values.location, today)}
          today={today}
          onChange={(expiresOn) => chooseValues({ expiresOn })}
        />
        <CategoryField value={values.category} onChange={(category) => chooseValues({ category })} />
      </Deferred>
    </>
  );
}
