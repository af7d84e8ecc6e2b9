interface Texture {
  frequency: number;
  surfaceScale: number;
  /** Specular constant; omitted for a matte surface. */
  gloss?: number;
}

const TEXTURES = {
  sauce: { frequency: 0.035, surfaceScale: 3.6, gloss: 0.45 },
  cream: { frequency: 0.014, surfaceScale: 3.6, gloss: 0.25 },
  roast: { frequency: 0.06, surfaceScale: 1.7, gloss: 0.3 },
  crumb: { frequency: 0.09, surfaceScale: 0.9 },
} satisfies Record<string, Texture>;

export type TextureName = keyof typeof TEXTURES;

function defineFilter(name: string, { frequency, surfaceScale, gloss }: Texture): string {
  const specular = `
    <feSpecularLighting in="noise" surfaceScale="${surfaceScale * 1.6}" specularConstant="${gloss}" specularExponent="50">
      <feDistantLight azimuth="230" elevation="41"/>
    </feSpecularLighting>
    <feComposite in2="shaded" operator="atop"/>`;
  return `
    <filter id="${name}" x="-2%" y="-2%" width="104%" height="104%" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="3" result="noise"/>
      <feDiffuseLighting in="noise" surfaceScale="${surfaceScale}" diffuseConstant="1.17">
        <feDistantLight azimuth="230" elevation="60"/>
      </feDiffuseLighting>
      <feComposite in2="SourceGraphic" operator="arithmetic" k1="1" result="shaded"/>
      ${gloss ? specular : ''}
    </filter>`;
}

export const TEXTURE_DEFINITIONS = Object.entries(TEXTURES)
  .map(([name, texture]) => defineFilter(name, texture))
  .join('');

/** Multiplies lit fractal noise into `markup`. Each call costs a filter pass, so apply it to whole layers. */
export function applyTexture(markup: string, texture: TextureName | undefined): string {
  return texture ? `<g filter="url(#${texture})">${markup}</g>` : markup;
}
