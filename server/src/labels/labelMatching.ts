import { findReleaseFormInName, type DrugLabel, type LabelQuery } from '@cleartide/core';
import type { Database } from '../db/query';
import { findPrescribedRoutes } from './administrationRoutes';
import { getFirstWord, getLookupKey, parseIngredients, startsWithWords } from './ingredients';
import { selectLabelRows, type LabelRow } from './labelQueries';
import { MULTI_ROUTE_DRUGS } from './vocabulary';

/**
 * Returns the rows whose value is `preferredValue`. Without any, returns all rows if they share one
 * value, and otherwise none.
 */
function narrowRows(rows: LabelRow[], getValue: (row: LabelRow) => string, preferredValue: string) {
  const preferredRows = rows.filter((row) => getValue(row) === preferredValue);
  if (preferredRows.length > 0) return preferredRows;
  return new Set(rows.map(getValue)).size === 1 ? rows : [];
}

/** A salt that the prescription names must be the label's. */
function hasIngredients(row: LabelRow, prescribedIngredients: string[]): boolean {
  return prescribedIngredients.every((prescribed) =>
    row.ingredients.some((ingredient) => startsWithWords(ingredient, prescribed))
  );
}

/** Returns the label of a prescribed drug, or `undefined` when none or several could be meant. */
export async function findLabel(
  database: Database,
  { name, route }: LabelQuery
): Promise<DrugLabel | undefined> {
  const ingredients = parseIngredients(name);
  const prescribedRoutes = findPrescribedRoutes(name, route);
  const releaseForm = findReleaseFormInName(name);
  const candidates = (await selectLabelRows(database, getLookupKey(ingredients)))
    .filter((row) => hasIngredients(row, ingredients))
    .filter((row) => !prescribedRoutes || prescribedRoutes.includes(row.route))
    .filter((row) => !releaseForm || row.releaseForm === releaseForm);

  const possibleRoutes = [...new Set(candidates.map((row) => row.route))].sort();
  const isMultiRoute = ingredients.some((ingredient) =>
    MULTI_ROUTE_DRUGS.has(getFirstWord(ingredient))
  );
  if (!prescribedRoutes && isMultiRoute && !possibleRoutes.includes('ORAL')) return undefined;

  const rowsOfSalt = narrowRows(candidates, (row) => row.ingredients.join(), ingredients.join());
  const rowsOfForm = narrowRows(rowsOfSalt, (row) => row.releaseForm, 'immediate');
  // Several routes are no ambiguity when one label covers them all.
  const match = rowsOfForm.find((row) =>
    possibleRoutes.every((possible) => row.routes.includes(possible))
  );
  if (!match) return undefined;

  const { genericName, effectiveDate, sections } = match;
  return { genericName, route: possibleRoutes.join(', '), effectiveDate, sections };
}
