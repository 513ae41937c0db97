import { expect, test } from 'vitest';
import { differences, leading } from './compare';

test('compares only the expected keys, at every depth', () => {
  expect(differences({ a: [{ b: 'x' }] }, { a: [{ b: 'x', c: 1 }], d: 2 })).toEqual([]);
  expect(differences({ a: [{ b: 'x' }] }, { a: [{ b: 'y' }] })).toEqual(['result.a.0.b']);
});

test('lists must match in length', () => {
  expect(differences([1], [1, 2])).toEqual(['result.length']);
});

test('compares numbers by value, within the tolerance', () => {
  expect(differences(272.6, '272.60')).toEqual([]);
  expect(differences(0.02, 0.04, 0.02)).toEqual([]);
  expect(differences(1, 1.006)).toEqual(['result']);
});

test.each([null, undefined, '', false, [], NaN])('%j is not zero', (value) => {
  expect(differences(0, value)).toEqual(['result']);
});

test('text is compared as text', () => {
  expect(differences('012345678', '12345678')).toEqual(['result']);
});

test('a list marked as leading may be longer, but not shorter or different', () => {
  expect(differences([1], leading([1, 2]))).toEqual([]);
  expect(differences([1, 2], leading([1]))).toEqual(['result.length']);
  expect(differences([2], leading([1, 2]))).toEqual(['result.0']);
});
