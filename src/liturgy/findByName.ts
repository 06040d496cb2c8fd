import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { wordsOf } from './fold';

/** People put these in or leave them out. */
const SMALL_WORDS = wordsOf('mass misa missa the of in on for and de del la el los las y do da dos das e');

/** What people type for a word of a name. */
const ALSO_TYPED: Partial<Record<string, string>> = {
  st: 'saint sanctus sancti sanctæ',
  sts: 'saints sanctorum sancti',
  '1st': 'first prima primero primeiro',
  '2nd': 'second secunda segundo',
  '3rd': 'third tertia tercero terceiro',
  '4th': 'fourth quarta cuarto quarto',
  '5th': 'fifth quinta quinto',
  '6th': 'sixth sexta sexto',
};

interface Named<Item> {
  item: Item;
  names: readonly string[];
  /** More words that people call it by. */
  alsoCalled?: string;
}

/**
 * Finds the items whose names have a word that begins with each word typed. Whole words come first, and then the names
 * that have least besides.
 */
export function finderByName<Item>(all: readonly Named<Item>[]): (typed: string) => Item[] {
  const index = all.map(({ item, names: written, alsoCalled }) => {
    const names = written.map((name) => uniq(wordsOf(name)));
    const others = [alsoCalled, ...names.flat().map((word) => ALSO_TYPED[word])];
    return { item, names, words: [...names.flat(), ...wordsOf(others.join(' '))] };
  });

  return (typed) => {
    const telling = difference(wordsOf(typed), SMALL_WORDS);
    const starts = uniq(telling.length > 0 ? telling : wordsOf(typed));
    if (starts.length === 0) return [];
    const hasAll = (words: string[]): boolean => starts.every((start) => words.some((word) => word.startsWith(start)));
    return sortBy(
      index.filter(({ words }) => hasAll(words)),
      ({ words }) => difference(starts, words).length,
      ({ names }) => Math.min(...names.filter(hasAll).map(({ length }) => length)),
    ).map(({ item }) => item);
  };
}
