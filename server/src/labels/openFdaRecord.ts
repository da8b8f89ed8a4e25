import {
  dateSchema,
  findReleaseFormInName,
  findReleaseFormInProse,
  LABEL_SECTIONS,
  type ReleaseForm,
} from '@cleartide/core';
import { z } from 'zod';
import { getFirstWord, parseIngredients, startsWithWords } from './ingredients';
import type { Label } from './labelQueries';
import { formatSectionText, type SectionKey } from './sectionText';

/** No prescription names a longer list, and it keeps a row within the size limit of its index. */
const MAX_INGREDIENTS_LENGTH = 400;

/**
 * Products that are dosed differently from another with the same ingredient list: premixed insulin,
 * human insulin (regular, NPH or concentrated), and lipid formulations.
 */
const AMBIGUOUS_FORMULATION_PATTERN =
  /^(?=.*\binsulin\b).*(\b(human|mix|protamine)\b|\d\d\/\d\d)|liposom|lipid complex/i;

/** Removes NUL bytes and unpaired surrogates, which PostgreSQL cannot store. */
const textSchema = z
  .string()
  .overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, ''))
  .trim();
const textListSchema = z.array(textSchema).default([]);

const sectionShape = Object.fromEntries(LABEL_SECTIONS.map((key) => [key, textListSchema]));

const recordSchema = z.object({
  ...(sectionShape as Record<SectionKey, typeof textListSchema>),
  id: textSchema.default(''),
  effective_time: textSchema.default(''),
  description: textListSchema,
  dosage_forms_and_strengths: textListSchema,
  package_label_principal_display_panel: textListSchema,
  openfda: z
    .object({
      application_number: textListSchema,
      brand_name: textListSchema,
      generic_name: textListSchema,
      substance_name: textListSchema,
      route: textListSchema,
    })
    .prefault({}),
});

type OpenFdaRecord = z.output<typeof recordSchema>;

/**
 * The substance list is coded and the generic name is the maker's free text, but either can omit an
 * ingredient or a salt. Returns the fuller reading, or no ingredient when their salts conflict.
 */
function mergeIngredients(substances: string[], generics: string[]): string[] {
  if (generics.length > substances.length) return generics;
  const ingredients = substances.flatMap((substance) => {
    const related = generics.filter((generic) => getFirstWord(generic) === getFirstWord(substance));
    const isComplete =
      related.length === 0 || related.some((generic) => startsWithWords(substance, generic));
    return isComplete
      ? substance
      : (related.find((generic) => startsWithWords(generic, substance)) ?? []);
  });
  return ingredients.length === substances.length ? ingredients.sort() : [];
}

function findReleaseForm(record: OpenFdaRecord, productNames: string): ReleaseForm {
  // The dosage and warning sections are left out, because they also discuss the other forms.
  const productText = [
    ...record.description,
    ...record.dosage_forms_and_strengths,
    ...record.package_label_principal_display_panel,
  ].join(' ');
  return findReleaseFormInName(productNames) ?? findReleaseFormInProse(productText) ?? 'immediate';
}

/** Returns a name that shows every ingredient, salt and release form of the label. */
function formatLabelName(genericName: string, ingredients: string[], releaseForm: ReleaseForm) {
  const isComplete = parseIngredients(genericName).join() === ingredients.join();
  const name = isComplete ? genericName : ingredients.join(', ').toUpperCase();
  if (releaseForm === 'immediate' || findReleaseFormInName(name)) return name;
  return `${name} ${releaseForm.toUpperCase()}-RELEASE`;
}

/**
 * Converts one item of an openFDA file's `results`. Returns `undefined` for a record that cannot be
 * matched safely, and throws for a value that is not such a record.
 */
export function convertOpenFdaRecord(value: unknown): Label | undefined {
  const { data: record, error } = recordSchema.safeParse(value);
  if (!record) throw new Error(`invalid label record: ${z.prettifyError(error)}`);

  const { openfda } = record;
  const productNames = [...openfda.generic_name, ...openfda.brand_name].join(' ');
  if (!openfda.application_number.some(Boolean)) return undefined;
  if (AMBIGUOUS_FORMULATION_PATTERN.test(productNames)) return undefined;

  const genericName = openfda.generic_name.join(', ');
  const ingredients = mergeIngredients(
    parseIngredients(openfda.substance_name.join(', ')),
    parseIngredients(genericName)
  );
  if (ingredients.length === 0 || ingredients.join().length > MAX_INGREDIENTS_LENGTH)
    return undefined;

  const routes = [...new Set(openfda.route.filter(Boolean).map((route) => route.toUpperCase()))];
  const effectiveDate = record.effective_time.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (routes.length === 0 || !dateSchema.safeParse(effectiveDate).success) return undefined;

  const sections = LABEL_SECTIONS.map((key) => ({
    key,
    text: formatSectionText(key, record[key]),
  })).filter(({ text }) => text);
  if (sections.length === 0) return undefined;

  const releaseForm = findReleaseForm(record, productNames);
  return {
    genericName: formatLabelName(genericName, ingredients, releaseForm),
    ingredients,
    routes,
    releaseForm,
    effectiveDate,
    sourceId: record.id,
    sections,
  };
}
