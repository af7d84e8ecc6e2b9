import { clsx } from 'clsx';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../theme';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

/** Only the drawing of a switch: the whole row is the control. */
function SwitchTrack({ isOn }: { isOn: boolean }) {
  const targetOffset = isOn ? THUMB_TRAVEL : 0;
  const offset = useSharedValue(targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(targetOffset, SPRING));
  }, [offset, targetOffset]);

  return (
    <View className={clsx('w-[50px] items-start rounded-full p-[3px]', isOn ? 'bg-primary' : 'bg-outline')}>
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
    />
  );
}
