import { createTranslate } from '.';
import { en } from './en';
import { fr } from './fr';

/** Returns "path %{name}" for each placeholder. A singular form may spell out its count. */
function listPlaceholders(tree: object, parentPath = ''): string[] {
  return Object.entries(tree).flatMap(([key, value]) => {
    const path = `${parentPath}.${key}`;
    if (typeof value !== 'string') return listPlaceholders(value, path);
    return (value.match(/%\{(?!count\})\w+\}/g) ?? []).map((name) => `${path} ${name}`);
  });
}

it('uses the same placeholders in French as in English', () => {
  expect(new Set(listPlaceholders(fr))).toEqual(new Set(listPlaceholders(en)));
});

it('uses the French singular for a count of 0', () => {
  expect(createTranslate('fr')('common.photoCount', { count: 0 })).toBe('0 photo');
});

it('interpolates a value with replacement patterns literally', () => {
  expect(createTranslate('en')('clients.deletion.title', { name: "$& Sons $'" })).toBe(
    "Delete $& Sons $'?"
  );
});

it('has no breaking space inside French punctuation', () => {
  expect(JSON.stringify(fr).match(/\S+ [?!:;»]|« \S+/g)).toBeNull();
});
