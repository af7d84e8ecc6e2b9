import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import { Icon } from './Icon';
import { SpringIn } from './SpringIn';

function CheckMark({ isChecked, isAnimated }: { isChecked: boolean; isAnimated: boolean }) {
  if (!isChecked) return <View className="h-6 w-6 rounded-full border-2 border-outline" />;

  const mark = (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-success">
      <Icon icon={Check} color="on-primary" size={14} strokeWidth={3} />
    </View>
  );
  return isAnimated ? <SpringIn initialScale={0.5}>{mark}</SpringIn> : mark;
}

interface CheckboxProps extends Omit<PressableProps, 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Rendered after the mark, as part of the touch target. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  className,
  children,
  ...pressableProps
}: CheckboxProps) {
  const { haptics } = useAdapters();
  // Compared with `label`, so that a list row recycled for another item does not replay the animation.
  const [pressedLabel, setPressedLabel] = useState<string | null>(null);

  function toggleChecked() {
    haptics.trigger(isChecked ? 'selection' : 'impact');
    setPressedLabel(label);
    onChange(!isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      {...pressableProps}
      onPress={toggleChecked}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center gap-2.5 active:opacity-70',
        !children && 'justify-center',
        className,
      )}
    >
      <CheckMark isChecked={isChecked} isAnimated={pressedLabel === label} />
      {children}
    </Pressable>
  );
}
