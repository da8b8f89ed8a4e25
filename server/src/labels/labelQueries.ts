import type { DrugLabel, ReleaseForm } from '@cleartide/core';
import type { PoolClient } from 'pg';
import { executeStatement, queryRow, queryRows, type Database } from '../db/query';
import { getLookupKey } from './ingredients';

export interface Label extends Omit<DrugLabel, 'route'> {
  ingredients: string[];
  routes: string[];
  releaseForm: ReleaseForm;
  sourceId: string;
}

/** A label, as the newest one for `route`. */
export interface LabelRow extends Label {
  route: string;
}

/** Newest first. */
export function selectLabelRows(database: Database, lookupKey: string) {
  return queryRows<LabelRow>(
    database,
    `SELECT ingredients, route, release_form AS "releaseForm", generic_name AS "genericName",
            label_routes AS routes, effective_date AS "effectiveDate", source_id AS "sourceId", sections
       FROM drug_labels WHERE lookup_key = $1 ORDER BY effective_date DESC, source_id DESC`,
    [lookupKey]
  );
}

/** Stores `label` for each of its routes that has no newer label. */
export async function upsertLabel(database: Database, label: Label, { provisional = false } = {}) {
  await executeStatement(
    database,
    `INSERT INTO drug_labels AS stored (route, label_routes, lookup_key, ingredients, release_form,
                                        generic_name, effective_date, source_id, sections, provisional)
     SELECT unnest($1::text[]), $1, $2, $3, $4, $5, $6, $7, $8, $9
     ON CONFLICT (lookup_key, ingredients, route, release_form) DO UPDATE
        SET label_routes = $1, generic_name = $5, effective_date = $6, source_id = $7,
            sections = $8, provisional = $9
      WHERE (stored.effective_date, stored.source_id) <= ($6, $7)`,
    [
      label.routes,
      getLookupKey(label.ingredients),
      label.ingredients,
      label.releaseForm,
      label.genericName,
      label.effectiveDate,
      label.sourceId,
      JSON.stringify(label.sections),
      provisional,
    ]
  );
}

/** Makes other imports wait for this transaction. Look-ups continue on the committed labels. */
export async function lockLabelsForImport(connection: PoolClient): Promise<void> {
  await executeStatement(connection, 'LOCK TABLE drug_labels IN EXCLUSIVE MODE');
  // A long run of skipped records sends no statement.
  await executeStatement(connection, 'SET LOCAL idle_in_transaction_session_timeout = 0');
}

export async function deleteProvisionalLabels(database: Database): Promise<void> {
  await executeStatement(database, 'DELETE FROM drug_labels WHERE provisional');
}

export async function countLabelRows(database: Database): Promise<number> {
  return (await queryRow<{ count: number }>(database, 'SELECT count(*) FROM drug_labels')).count;
}
