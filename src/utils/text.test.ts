import { limitText, matchesSearch } from './text';

describe('limitText', () => {
  it('counts an emoji as one code point', () => {
    expect(limitText('😀😀😀', 2)).toBe('😀😀');
  });

  it('removes control characters and lone surrogates, and keeps line feeds', () => {
    expect(limitText('a\u0000b\uD83Dc\r\nd', 10)).toBe('abc\nd');
  });
});

describe('matchesSearch', () => {
  it.each([
    ['lea', 'Léa Moreau'],
    ['LÉA', 'lea moreau'],
    ['  moreau   lea ', 'Léa Moreau'],
    ['coeur', 'Sacré-Cœur'],
    ['lukasz', 'Łukasz'],
    ["l'eglise", 'rue de l’Église'],
    ['gh482kl', 'GH-482-KL'],
    ['gh 482', 'GH-482-KL'],
    ['GH-482', 'GH-482-KL'],
    ['', 'Léa Moreau'],
  ])('finds %p in %p', (searchText, value) => {
    expect(matchesSearch(searchText, [null, value])).toBe(true);
  });

  it('requires each word', () => {
    expect(matchesSearch('lea martin', ['Léa Moreau'])).toBe(false);
  });
});
