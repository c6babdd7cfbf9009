import { describe, expect, it } from 'vitest';

import { signContentAssets } from '../../src/modules/content/assets.js';
import type { StoredContentAssets } from '../../src/modules/content/schemas.js';

function createAssets(...names: string[]): StoredContentAssets {
  return {
    formulas: names.map((tex) => ({
      tex,
      isBlock: false,
      svg: '<svg/>',
      widthEm: 1,
      heightEm: 1,
      depthEm: 0,
    })),
    images: names.map((id) => ({ id, storageKey: `${id}.png`, width: 1, height: 1 })),
  };
}

const signFileUrl = (storageKey: string) => `/files/${storageKey}`;

describe('signContentAssets', () => {
  it('returns the same result for any order of appearance', () => {
    expect(signContentAssets(createAssets('b', 'a'), signFileUrl)).toEqual(
      signContentAssets(createAssets('a', 'b'), signFileUrl),
    );
  });

  it('lists an image that two texts share once', () => {
    expect(signContentAssets([createAssets('a'), createAssets('a')], signFileUrl).images).toEqual([
      { id: 'a', url: '/files/a.png', width: 1, height: 1 },
    ]);
  });
});
