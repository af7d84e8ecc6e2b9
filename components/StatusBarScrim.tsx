import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../theme';

/** Keeps the status bar legible over a picture. Fades from `topOpacity` at its parent's top edge to 0. */
export function StatusBarScrim({ height, topOpacity }: { height: number; topOpacity: number }) {
  const { background } = useColors();

  return (
    <View aria-hidden className="absolute inset-x-0 top-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={topOpacity} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}
