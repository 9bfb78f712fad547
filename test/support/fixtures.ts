/** With `PRICES` and the default deductions it is worth R 3,177.17. */
export const CATALYST = {
  code: '1K0 178 EA',
  serialAliases: [],
  brand: 'Volkswagen',
  carModels: ['Golf', 'Jetta'],
  manufacturer: 'Sample Exhausts',
  monolithType: 'ceramic',
  bodyMetal: 'Stainless steel',
  monolithWeightKg: '1.2',
  ptGpt: '850',
  pdGpt: '3120',
  rhGpt: '310',
};

export const PRICES = { Pt: '1000', Pd: '1035', Rh: '4750', ZAR: '17.172' };

/** Ends at `PRICES`. Platinum rises and palladium falls by 1 USD a day; the rest stays level. */
export function getDailyPrices(daysAgo) {
  return { ...PRICES, Pt: 1000 - daysAgo, Pd: 1035 + daysAgo };
}

export const BUYER_PROFILE = {
  companyName: 'Sample Metals',
  regionCode: 'ZA',
  address: '1 Sample Road, Johannesburg',
  lat: -26.2,
  lng: 28.05,
  phone: '+27820000001',
  website: 'https://example.com',
  discountPct: '8',
  description: 'Same-day payment.',
  logoId: null,
};
