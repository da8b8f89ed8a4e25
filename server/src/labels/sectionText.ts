import type { DrugLabel } from '@cleartide/core';

export type SectionKey = DrugLabel['sections'][number]['key'];

/** About a third of a phone screen. */
const TARGET_PARAGRAPH_LENGTH = 350;

/**
 * The headings with which a section's text can begin. Those that begin a sentence ("Do not use",
 * "Stop use") are not listed, because the rest could read as the opposite advice without them.
 */
const HEADING_SOURCES: Partial<Record<SectionKey, string>> = {
  boxed_warning: '(boxed )?warnings?',
  purpose: 'purposes?',
  indications_and_usage: 'indications?( (and|&) usage)?|uses?',
  information_for_patients:
    'patient counseling information|information (for|to) (the )?patients?(/caregivers)?',
  spl_medguide: 'spl medguide|medication guide',
  spl_patient_package_insert: '(spl )?patient (package insert|information)',
  dosage_and_administration: 'dosage (and|&) administration|directions( for use)?',
  contraindications: 'contraindications?',
  warnings_and_cautions: 'warnings (and|&) precautions',
  warnings: 'warnings?( and precautions)?',
  precautions: 'precautions',
  adverse_reactions: 'adverse reactions',
  drug_interactions: 'drug interactions',
  use_in_specific_populations: 'use in specific populations',
  overdosage: 'overdosage',
};

/** Over-the-counter text continues in lower case after these headings: "Uses relieves pain". */
const DRUG_FACTS_HEADING_PATTERN =
  /^(Purposes?|Uses|Directions|Use(?! (of|in|on|with|only|as)\b)) /;
const SENTENCE_BOUNDARY_PATTERN =
  /(?<=(?:[a-z]{3}|[)\]])\.) (?=[A-Z][a-z])|(?<=[A-Z]{4}\.) (?=[A-Z])/;

function removeHeading(key: SectionKey, text: string): string {
  const source = HEADING_SOURCES[key];
  const heading =
    source && new RegExp(`^([\\d.]+ )?(${source})( section)?\\b[\\s:-]*`, 'i').exec(text)?.[0];
  if (!heading) return text;

  const body = text.slice(heading.length);
  // "Overdosage may cause..." begins a sentence, while "OVERDOSAGE metFORMIN..." has a heading.
  const isSentence = /[a-z] ?$/.test(heading) && /^[a-z,(]/.test(body);
  return isSentence && !DRUG_FACTS_HEADING_PATTERN.test(text) ? text : removeHeading(key, body);
}

function splitLongParagraph(paragraph: string): string {
  const paragraphs: string[] = [];
  for (const sentence of paragraph.split(SENTENCE_BOUNDARY_PATTERN)) {
    const hasRoom = (paragraphs.at(-1)?.length ?? Infinity) < TARGET_PARAGRAPH_LENGTH;
    paragraphs.push(hasRoom ? `${paragraphs.pop()} ${sentence}` : sentence);
  }
  return paragraphs.join('\n\n');
}

/** openFDA flattens a section into one line. This restores breaks and changes no word. */
function restoreLineBreaks(text: string): string {
  return text
    .replace(/\s?[•●▪■◦]\s*/g, '\n• ')
    .replace(/(?<=[.)\]]) (?=\d{1,2}\.\d{1,2} [A-Z][a-z])/g, '\n\n')
    .replace(/\.{4,}/g, ' … ')
    .replace(/.+/g, splitLongParagraph)
    .trim();
}

/** Joins the parts of a section into plain text, without the heading that the app shows itself. */
export function formatSectionText(key: SectionKey, parts: string[]): string {
  const texts = parts.map((part) =>
    restoreLineBreaks(removeHeading(key, part.replace(/[ \t]{2,}/g, ' ')))
  );
  return [...new Set(texts)].filter(Boolean).join('\n\n');
}
