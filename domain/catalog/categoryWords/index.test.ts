import { createKey } from '../tokenize';
import * as brands from './brands';
import * as nouns from './nouns';

test('lists no word twice, also in the singular', () => {
  const keys = Object.values({ ...brands, ...nouns })
    .flatMap((wordLists) => Object.values(wordLists))
    .flatMap((words) => words.split(',').map(createKey));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
