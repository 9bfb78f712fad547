import { expect, test } from 'vitest';
import { isPremiumPhone } from './premiumPhone';

test.each([
  ['a US 900 number', '+19005550123'],
  ['a British 09 number', '+449098790000'],
  ['a German 0900 number', '+499001234567'],
  ['a South African 086 premium number', '+27862345678'],
  ['an international premium number', '+979123456789'],
  ['an Inmarsat number', '+870773111632'],
  ['an Iridium number', '+881612345678'],
  ['a Thuraya number', '+8821612345678'],
])('%s is premium', (_, phone) => {
  expect(isPremiumPhone(phone)).toBe(true);
});

test.each([
  ['a mobile number', '+27821234567'],
  ['a US number, whose type is unknown', '+13125550101'],
  ['a landline', '+442079460106'],
])('%s is not premium', (_, phone) => {
  expect(isPremiumPhone(phone)).toBe(false);
});
