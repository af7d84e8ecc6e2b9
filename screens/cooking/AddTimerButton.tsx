import TimerIcon from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button, Chip, Sheet, Stepper, useIsLargeText } from '../../components';
import { formatMinutes, MINUTE_MS, type TimerDefinition } from '../../domain';

/** Six presets fill each row of two or three columns. */
const PRESET_MINUTES = [1, 5, 10, 15, 30, 60];
const DEFAULT_MINUTES = 5;
const MAX_MINUTES = 24 * 60;

function PresetGrid({ minutes, onChange }: { minutes: number; onChange: (minutes: number) => void }) {
  const cellClassName = useIsLargeText() ? 'w-1/2 px-1' : 'w-1/3 px-1';

  return (
    <View role="radiogroup" aria-label="Common times" className="-mx-1 -my-1 flex-row flex-wrap">
      {PRESET_MINUTES.map((preset) => (
        <View key={preset} className={cellClassName}>
          <Chip
            role="radio"
            label={formatMinutes(preset)}
            isSelected={preset === minutes}
            onPress={() => onChange(preset)}
          />
        </View>
      ))}
    </View>
  );
}

interface AddTimerButtonProps {
  stepIndex: number;
  onStart: (definition: TimerDefinition) => void;
}

export function AddTimerButton({ stepIndex, onStart }: AddTimerButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);

  function startAddedTimer() {
    setIsOpen(false);
    onStart({ id: createUuid(), stepIndex, durationMs: minutes * MINUTE_MS });
  }

  return (
    <>
      <Button
        variant="ghost"
        size="medium"
        icon={TimerIcon}
        label="Add a timer"
        onPress={() => setIsOpen(true)}
        className="self-center"
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add a timer"
        subtitle={`For step ${stepIndex + 1}`}
      >
        <Stepper
          label="minutes"
          value={minutes}
          onChange={setMinutes}
          min={1}
          max={MAX_MINUTES}
          formatValue={formatMinutes}
          valueVariant="headline"
        />
        <PresetGrid minutes={minutes} onChange={setMinutes} />
        <Button label={`Start ${formatMinutes(minutes)} timer`} onPress={startAddedTimer} />
      </Sheet>
    </>
  );
}
