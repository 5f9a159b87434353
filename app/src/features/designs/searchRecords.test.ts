import { expect, it } from 'vitest';
import { searchRecords } from './searchRecords';

const RECORDS = ['Café Wi-Fi', 'Anna’s keys', 'Office door'].map((name) => ({ name }));

it.each([
  ['case and accents', 'CAFE', 'Café Wi-Fi'],
  ['the kind of apostrophe', "anna's", 'Anna’s keys'],
  ['the order of words', ' door  off', 'Office door'],
])('ignores %s', (_, query, name) => {
  expect(searchRecords(RECORDS, query)).toEqual([{ name }]);
});
