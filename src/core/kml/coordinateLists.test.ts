import { runAtOnce } from '../xml/steps';
import { readCoordinateList } from './coordinateLists';

const read = (text) => [...runAtOnce(readCoordinateList(text)).xyz];

it.each([
  ['1,2 3,4', [1, 2, NaN, 3, 4, NaN]],
  ['1,2,3 4,5 6,7,8', [1, 2, 3, 4, 5, NaN, 6, 7, 8]],
  ['1,2,3 4 5,6 7,8,9', [1, 2, 3, 5, 6, NaN, 7, 8, 9]],
  ['1,2,3 190,4,5 6,95,7 8,9,1e1', [1, 2, 3, -170, 4, 5, 8, 9, 10]],
  ...['true', 'false', 'null', '"3"', '[3]', '{}'].map((word) => [`1,2 ${word},4`, [1, 2, NaN]]),
])('reads only the numbers of %s', (text, expected) => {
  expect(read(text)).toEqual(expected);
});
