import { expect, it } from 'vitest';
import { toPhoneUrl, toWebsiteUrl } from '../contactLinks';

it.each([
  ['+1 (617) 555-0142', 'tel:+16175550142'],
  ['+1-617-555-0142 x404', 'tel:+16175550142'],
  ['+44 (0) 1632 960001', 'tel:+441632960001'],
  ['*21*5550142#', null],
  ['1-800-FLOWERS', null],
  ['911', null],
])('converts the phone %s to %s', (phone, expectedUrl) => {
  expect(toPhoneUrl(phone)).toBe(expectedUrl);
});

it.each([
  ['HTTP://example.com/a?b=c', 'http://example.com/a?b=c'],
  ['www.example.com/fi', 'https://www.example.com/fi'],
  ['shoreline://voice', null],
  ['intent://example.com#Intent;end', null],
  ['mailto:shop@example.com', null],
  ['https://bank.example@example.com', null],
])('converts the website %s to %s', (website, expectedUrl) => {
  expect(toWebsiteUrl(website)).toBe(expectedUrl);
});
