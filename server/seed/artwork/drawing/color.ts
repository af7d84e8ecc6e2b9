type Channels = readonly [red: number, green: number, blue: number];

function parseColor(color: string): Channels {
  const parseChannel = (offset: number) => parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

function formatColor(channels: Channels): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Interpolates two `#rrggbb` colors; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const source = parseColor(from);
  const target = parseColor(to);
  const mixChannel = (index: 0 | 1 | 2) => source[index] + (target[index] - source[index]) * ratio;
  return formatColor([mixChannel(0), mixChannel(1), mixChannel(2)]);
}

export function lightenColor(color: string, amount: number): string {
  return mixColors(color, '#fffbe8', amount);
}

/** Darkens and saturates `color` by `amount`, from 0 to 1. Blue falls fastest, so that shadows stay warm. */
export function darkenColor(color: string, amount: number): string {
  const [red, green, blue] = parseColor(color);
  const maximum = Math.max(red, green, blue, 1);
  const darkenChannel = (channel: number, rate: number) =>
    channel * (1 - amount * rate) * (channel / maximum) ** (amount * 0.7);
  return formatColor([darkenChannel(red, 0.38), darkenChannel(green, 0.55), darkenChannel(blue, 0.66)]);
}

export function isPaleColor(color: string): boolean {
  return parseColor(color).every((channel) => channel > 150);
}
