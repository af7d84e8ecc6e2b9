import { FormTextField } from '../../components';
import { cleanName, LIMITS } from '../../domain';

export function validateHouseholdName(text: string): string | undefined {
  return cleanName(text) ? undefined : 'Give your household a name';
}

export function HouseholdNameField({ onSubmit }: { onSubmit(): void }) {
  return (
    <FormTextField
      name="name"
      label="Household name"
      placeholder="Home"
      autoCapitalize="words"
      autoFocus
      maxLength={LIMITS.householdNameLength}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
