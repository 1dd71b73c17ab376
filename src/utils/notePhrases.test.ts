import { appendPhrase } from './notePhrases';

it.each([
  ['', 'Scratch', 'Scratch '],
  ['Scratch ', 'Dent', 'Scratch, dent '],
  ['Scratch,', 'Dent', 'Scratch, dent '],
  ['Door repainted.', 'Dent', 'Door repainted. Dent '],
  ['Door repainted\n', 'Dent', 'Door repainted\nDent '],
  ['Floor: ', 'Good condition', 'Floor: good condition '],
  ['Floor: stain ', 'Walls:', 'Floor: stain\nWalls: '],
])('appendPhrase(%j, %j) returns %j', (note, phrase, expectedNote) => {
  expect(appendPhrase(note, phrase)).toBe(expectedNote);
});
