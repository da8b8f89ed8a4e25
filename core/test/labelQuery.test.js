import { getLabelQuery } from '@cleartide/core';

test.each([
  ['Norvasc', 'amlodipine', 'amlodipine'],
  ['Amlodipine', '', 'Amlodipine'],
  ['Procardia XL', 'nifedipine', 'nifedipine extended release'],
  ['Procardia XL', 'nifedipine ER', 'nifedipine ER'],
])('%j with the generic name %j is looked up as %j', (name, genericName, expected) => {
  const route = 'oral';
  expect(getLabelQuery({ name, genericName, route })).toEqual({ name: expected, route });
});
