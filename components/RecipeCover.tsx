import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { pickBySeed } from './pickBySeed';

// Like the recipe illustrations, a cover has the same colours in both schemes.
const TABLE_SETTINGS = [
  { table: '#A4B596', accent: '#536846' },
  { table: '#D9C8AC', accent: '#B04E24' },
  { table: '#E0B39B', accent: '#B04E24' },
  { table: '#BDCCD6', accent: '#386A87' },
  { table: '#E6CD8C', accent: '#85610A' },
  { table: '#66777D', accent: '#386A87' },
] as const;
const NAPKIN_ANGLES = [-14, -7, 6, 12, 18] as const;
const SPRIG_ANGLES = [-50, -30, -12, 16, 34, 52, 70] as const;
const LEAVES = [
  { angle: -38, scale: 0.78, fill: '#7C9A62' },
  { angle: 38, scale: 0.78, fill: '#6B8C54' },
  { angle: 0, scale: 1, fill: '#587A45' },
];
const SHADOW_COLOR = '#2B1C10';
const WOOD_COLOR = '#C49A62';

/** A laid table with a sprig of sorrel on the plate, varied by `seed`. Fills its parent. */
export const RecipeCover = memo(function RecipeCover({ seed }: { seed: string }) {
  const { table, accent } = pickBySeed(TABLE_SETTINGS, seed);

  return (
    <View aria-hidden testID="recipe-cover" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={300} fill={table} />
        <G transform={`rotate(${pickBySeed(NAPKIN_ANGLES, seed)} 80 190)`}>
          <Rect x={-26} y={76} width={200} height={300} rx={4} fill={SHADOW_COLOR} opacity={0.1} />
          <Rect x={-30} y={70} width={200} height={300} rx={4} fill="#F4EDE0" />
          <Path d="M22 70v300M31 70v300" stroke={accent} strokeWidth={3} opacity={0.45} />
        </G>
        <G transform="rotate(7 346 150)" fill={WOOD_COLOR}>
          <Rect x={341} y={96} width={10} height={150} rx={5} />
          <Ellipse cx={346} cy={82} rx={19} ry={28} />
          <Ellipse cx={346} cy={81} rx={13} ry={21} fill={SHADOW_COLOR} opacity={0.1} />
        </G>
        <Circle cx={206} cy={159} r={110} fill={SHADOW_COLOR} opacity={0.07} />
        <Circle cx={204} cy={156} r={106} fill={SHADOW_COLOR} opacity={0.12} />
        <Circle cx={200} cy={150} r={105} fill="#FDFBF7" />
        <Circle cx={200} cy={150} r={96} fill="none" stroke={accent} strokeWidth={2} opacity={0.55} />
        <Circle cx={200} cy={150} r={76} fill="#EAE4DA" />
        <Circle cx={202} cy={153} r={72} fill="#F7F3EC" />
        <G transform={`translate(200 150) rotate(${pickBySeed(SPRIG_ANGLES, seed)}) translate(0 46)`}>
          {LEAVES.map(({ angle, scale, fill }) => (
            <G key={angle} transform={`rotate(${angle}) scale(${scale})`}>
              <Path d="M0-26L-13-18C-27-46-17-80 0-100C17-80 27-46 13-18Z" fill={fill} />
              <Path
                d="M0 4V-84M0-38l-10-11M0-38l10-11M0-56l-8-10M0-56l8-10"
                stroke="#C4694A"
                strokeWidth={2}
                strokeLinecap="round"
              />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
});
