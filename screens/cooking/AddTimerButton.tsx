import TimerIcon from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { Button, ChipGroup, Sheet, Stepper } from '../../components';
import { formatMinutes, MINUTE_MS, type TimerDefinition } from '../../domain';

const PRESET_OPTIONS = [1, 3, 5, 10, 15, 20, 30, 60].map((value) => ({
  value,
  label: formatMinutes(value),
}));
const DEFAULT_MINUTES = 5;
const MAX_MINUTES = 24 * 60;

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
        <ChipGroup label="Common times" options={PRESET_OPTIONS} value={minutes} onChange={setMinutes} />
        <Stepper
          label="minutes"
          value={minutes}
          onChange={setMinutes}
          min={1}
          max={MAX_MINUTES}
          formatValue={formatMinutes}
        />
        <Button label={`Start ${formatMinutes(minutes)} timer`} onPress={startAddedTimer} />
      </Sheet>
    </>
  );
}
