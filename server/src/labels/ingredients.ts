import { removeReleaseForm } from '@cleartide/core';
import { isRouteWord } from './administrationRoutes';
import {
  INGREDIENT_SYNONYMS,
  NEUTRAL_WORDS,
  SALT_SPECIFIC_DRUGS,
  SALT_WORDS,
  WORD_SYNONYMS,
} from './vocabulary';

/** "5 mg", "0.1%", "800/160 mg" or "250 mg/5 mL". A bare number stays: "polyethylene glycol 3350". */
const STRENGTH_PATTERN =
  /\b\d[\d.,/-]*\s*(%|(mg|mcg|μg|g|ml|meq|mmol|iu|units?)\b)(\s*\/\s*[\d.]*\s*(ml|g|hr)\b)?/g;

/** A hyphen or "and" before a short suffix joins one name: "glargine-yfgn", "sennosides A and B". */
const SEPARATOR_PATTERN =
  /[,;/+&]|\b(?:and|with|plus)\b(?! \p{L}\b)|(?<=\p{L}{4})\s*\p{Pd}\s*(?=\p{L}{5})/u;

function normalizeIngredient(text: string): string {
  const ingredient = (text.match(/[\p{L}\p{N}]+/gu) ?? [])
    .filter((word) => !NEUTRAL_WORDS.has(word) && !isRouteWord(word))
    .map((word) => WORD_SYNONYMS.get(word) ?? word)
    .join(' ');
  return INGREDIENT_SYNONYMS.get(ingredient) ?? ingredient;
}

/** Returns the sorted ingredients of a drug name, without strength, hydrate, form or route. */
export function parseIngredients(name: string): string[] {
  const ingredients = removeReleaseForm(name.normalize('NFKC').toLowerCase())
    .replace(STRENGTH_PATTERN, ' ')
    .split(SEPARATOR_PATTERN)
    .map(normalizeIngredient)
    .filter(Boolean);
  return [...new Set(ingredients)].sort();
}

export function getFirstWord(ingredient: string): string {
  return ingredient.replace(/ .*/, '');
}

/** Returns whether `ingredient` is `prefix`, or `prefix` followed by more words. */
export function startsWithWords(ingredient: string, prefix: string): boolean {
  return `${ingredient} `.startsWith(`${prefix} `);
}

function removeSalt(ingredient: string): string {
  if (SALT_SPECIFIC_DRUGS.has(getFirstWord(ingredient))) return ingredient;
  const words = ingredient.split(' ');
  const lastBaseIndex = words.findLastIndex((word, index) => index === 0 || !SALT_WORDS.has(word));
  return words.slice(0, lastBaseIndex + 1).join(' ');
}

/** Returns the key that drugs share when they differ only in salts that a prescription can omit. */
export function getLookupKey(ingredients: string[]): string {
  return ingredients.map(removeSalt).sort().join('+');
}
