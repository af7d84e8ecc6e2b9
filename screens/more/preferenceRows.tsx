import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useStore } from 'zustand';
import { OptionSheet, Row, type Option, type RowProps } from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { useServices } from '../../contexts/ServicesContext';
import { useUnitSystem } from '../../hooks/useUnitSystem';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', description: 'Matches your phone', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

const UNIT_SYSTEM_OPTIONS = [
  { value: 'metric', label: 'Metric', description: 'Grams, milliliters and °C' },
  { value: 'us', label: 'US', description: 'Cups, ounces, pounds and °F' },
] as const;

export function AppearanceRow() {
  const { appearanceStore } = useServices();
  return (
    <PreferenceRow
      title="Appearance"
      icon={SunMoon}
      options={APPEARANCE_OPTIONS}
      value={useStore(appearanceStore, (state) => state.appearance)}
      onChange={(appearance) => appearanceStore.setState({ appearance })}
    />
  );
}

export function UnitsRow() {
  const { profileStore } = useHouseholdServices();
  return (
    <PreferenceRow
      title="Units"
      icon={Ruler}
      description="For recipes and ovens, only for you"
      options={UNIT_SYSTEM_OPTIONS}
      value={useUnitSystem()}
      onChange={(unsentUnitSystem) => profileStore.setState({ unsentUnitSystem })}
    />
  );
}

interface PreferenceRowProps<Value> extends Pick<RowProps, 'title' | 'icon'> {
  description?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function PreferenceRow<Value>({
  title,
  icon,
  description,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Row
        title={title}
        icon={icon}
        tone="info"
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle={description}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
