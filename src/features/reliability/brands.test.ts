import { findBrandGuide } from './brands';

test.each([
  ['Xiaomi', 'Xiaomi'],
  ['HONOR', 'Honor'],
  ['realme', 'Realme'],
  ['OnePlus', 'OnePlus'],
  ['vivo', 'Vivo'],
  ['samsung', 'Samsung'],
  ['INFINIX MOBILITY LIMITED', 'Infinix'],
  ['ITEL', 'itel'],
])('the manufacturer "%s" gets the %s guide', (manufacturer, expectedBrand) => {
  expect(findBrandGuide(manufacturer).names).toContain(expectedBrand);
});

test.each(['Google', ''])('the manufacturer "%s" gets the general guide', (manufacturer) => {
  expect(findBrandGuide(manufacturer).steps.battery).toBe('guide.brand.general.battery');
});

test('a brand name inside another word does not match', () => {
  expect(findBrandGuide('OUKITEL').names).toEqual([]);
});
