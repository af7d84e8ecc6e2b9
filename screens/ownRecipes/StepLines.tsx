import { memo } from 'react';
import { View } from 'react-native';
import { StepBadges, StepNumber } from '../../components';
import { reviseStepSettings, type RecipeContent } from '../../domain';
import { LineList, type LineListProps } from './LineList';
import { LineRow } from './LineRow';

export const StepLines = memo(function StepLines({
  base,
  ...listProps
}: LineListProps & { base: RecipeContent }) {
  const settings = reviseStepSettings(base, listProps.lines);
  const indexesWithSettings = new Set(
    [...settings.timers, ...settings.applianceSteps].map(({ stepIndex }) => stepIndex),
  );

  return (
    <LineList
      {...listProps}
      field="steps"
      hint="Times and oven temperatures that you write become timers and oven settings."
      renderRow={(rowProps) => (
        <LineRow
          {...rowProps}
          noun="Step"
          placeholder={rowProps.index === 0 ? 'Like “Simmer for 10 minutes”' : 'Next step'}
          leading={<StepNumber stepIndex={rowProps.index} />}
        >
          {indexesWithSettings.has(rowProps.index) && (
            <View className="-mr-8 -mt-1 pb-2">
              <StepBadges recipe={settings} stepIndex={rowProps.index} />
            </View>
          )}
        </LineRow>
      )}
    />
  );
});
