import { convertOpenFdaRecord } from '@cleartide/server';
import { buildLabelRecord } from '../../test/support/labelFiles';
import { formatSectionText } from '../src/labels/sectionText';

describe('convertOpenFdaRecord', () => {
  test.each([
    ['no application number', 'SELENIUM', { openfda: { application_number: undefined } }],
    ['no route', 'MICONAZOLE', { openfda: { route: undefined } }],
    ['no name', '', {}],
    ['an impossible date', 'ATENOLOL', { effective_time: '20240231' }],
    ['no section text', 'ATENOLOL', { indications_and_usage: ['INDICATIONS AND USAGE'] }],
    [
      'conflicting salts',
      'METOPROLOL SUCCINATE',
      { openfda: { substance_name: ['METOPROLOL TARTRATE'] } },
    ],
    ['premixed insulin', 'INSULIN LISPRO', { openfda: { brand_name: ['Brand Mix75/25'] } }],
    ['human insulin', 'HUMAN INSULIN', {}],
    ['a lipid formulation', 'AMPHOTERICIN B', { openfda: { brand_name: ['Brand Liposome'] } }],
  ])('skips a record with %s', (_description, name, fields) => {
    expect(convertOpenFdaRecord(buildLabelRecord(name, fields))).toBeUndefined();
  });

  test('skips a record without an openfda block', () => {
    expect(
      convertOpenFdaRecord({ ...buildLabelRecord('ATENOLOL'), openfda: undefined })
    ).toBeUndefined();
  });

  test('puts the boxed warning first', () => {
    const { sections } = convertOpenFdaRecord(
      buildLabelRecord('ATENOLOL', { boxed_warning: ['Do not stop suddenly.'] })
    );

    expect(sections.map(({ key }) => key)).toEqual(['boxed_warning', 'indications_and_usage']);
  });

  test('ignores a release form that only the dosage section mentions', () => {
    const record = buildLabelRecord('NIFEDIPINE', {
      dosage_and_administration: ['Patients can switch to extended-release tablets.'],
    });

    expect(convertOpenFdaRecord(record).releaseForm).toBe('immediate');
  });
});

describe('formatSectionText', () => {
  test.each([
    ['indications_and_usage', '1 INDICATIONS & USAGE It treats gout.', 'It treats gout.'],
    ['indications_and_usage', 'Uses relieves pain', 'relieves pain'],
    ['boxed_warning', 'BOXED WARNING WARNING: FETAL TOXICITY', 'FETAL TOXICITY'],
    ['overdosage', 'OVERDOSAGE metFORMIN is dialyzable.', 'metFORMIN is dialyzable.'],
    ['overdosage', 'OVERDOSAGE Overdosage may cause coma.', 'Overdosage may cause coma.'],
  ])('removes the %s heading from "%s"', (key, text, expectedText) => {
    expect(formatSectionText(key, [text])).toBe(expectedText);
  });

  test.each([
    ['do_not_use', 'Do not use with other pain relievers'],
    ['indications_and_usage', 'Use only in adults.'],
    ['dosage_and_administration', '2.5 mg daily. 1.25 mg in liver disease.'],
    ['warnings', 'Avoid when CrCl is <30 & <b>falling</b>.'],
  ])('leaves the %s text "%s" unchanged', (key, text) => {
    expect(formatSectionText(key, [text])).toBe(text);
  });

  test('starts a line at each bullet', () => {
    expect(formatSectionText('warnings', ['Signs: •hives ● rash'])).toBe('Signs:\n• hives\n• rash');
  });

  test('starts a paragraph at a numbered subsection', () => {
    expect(formatSectionText('warnings', ['Monitor. (5.1) 5.1 Hypotension'])).toBe(
      'Monitor. (5.1)\n\n5.1 Hypotension'
    );
  });

  test('keeps each distinct part as a paragraph', () => {
    expect(formatSectionText('warnings', ['First.', '', 'Second.', 'First.'])).toBe(
      'First.\n\nSecond.'
    );
  });

  test('splits long text between sentences without losing any', () => {
    const text = Array(40).fill('Take 2.5 mg with food.').join(' ');

    const paragraphs = formatSectionText('dosage_and_administration', [text]).split('\n\n');

    expect(paragraphs).toEqual(Array(3).fill(expect.stringMatching(/^Take.*food\.$/)));
    expect(paragraphs.join(' ')).toBe(text);
  });
});
