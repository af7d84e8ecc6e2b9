import { describe, expect, test } from 'vitest';
import { drawScene } from './drawScene';
import type { Scene } from './types';

const SCENE: Scene = {
  backdrop: 'oak',
  linen: 'redCheck',
  vessel: ['bowl', 'white'],
  layers: [{ base: 'soup', color: '#da4424' }, { scatter: { crouton: 8 } }],
};

describe('drawScene', () => {
  test('returns the same document for the same recipe id', () => {
    expect(drawScene('tomato-soup', SCENE)).toBe(drawScene('tomato-soup', SCENE));
  });

  test('returns a different document for a different recipe id', () => {
    expect(drawScene('tomato-soup', SCENE)).not.toBe(drawScene('pepper-soup', SCENE));
  });
});
