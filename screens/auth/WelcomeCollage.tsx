import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import pancakes from '../../assets/welcome/fluffy-pancakes.webp';
import salmonBowl from '../../assets/welcome/salmon-rice-bowl.webp';
import shakshuka from '../../assets/welcome/shakshuka.webp';
import spaghetti from '../../assets/welcome/spaghetti-pomodoro.webp';
import { StatusBarScrim } from '../../components';

const IMAGE_ROWS = [
  [pancakes, spaghetti],
  [shakshuka, salmonBowl],
];

/** Four dishes on tilted tiles. The grid is anchored at the bottom, so a short window crops its top. */
export function WelcomeCollage() {
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const tileSize = Math.max(width * 0.6, height * 0.29);

  return (
    <View aria-hidden className="min-h-36 flex-1 overflow-hidden">
      <View className="absolute inset-x-0 bottom-8 -rotate-6 items-center gap-3">
        {IMAGE_ROWS.map((sources, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-3">
            {sources.map((source, columnIndex) => (
              <Image
                key={columnIndex}
                source={source}
                style={{ width: tileSize, height: tileSize, borderRadius: 28 }}
              />
            ))}
          </View>
        ))}
      </View>
      <StatusBarScrim height={top * 1.6} topOpacity={0.8} />
    </View>
  );
}
