import { getRegionCurrency } from '@troyline/domain/regions';
import { findOrCreateUser } from '../../server/accounts/findOrCreateUser';
import { recordSubscriptionEvent } from '../../server/buyers/recordSubscriptionEvent';
import { saveBuyerProfile } from '../../server/buyers/saveBuyerProfile';
import type { Database } from '../../server/database/connect';

const PREPAID_MONTHS = 12;

/** Company, region, city, latitude, longitude, discount, and the phone that signs in as it. */
const SAMPLE_BUYERS = [
  ['Sample Metals', 'ZA', 'Johannesburg', -26.2, 28.05, '8', '+27820000001'],
  ['Sample Recycling', 'ZA', 'Durban', -29.86, 31.0, '12', '+27820000002'],
  ['Cape Sample Cats', 'ZA', 'Cape Town', -33.93, 18.5, '10', '+27820000003'],
  ['Sample Core Supply', 'US', 'Chicago', 41.85, -87.7, '9', '+13125550101'],
  ['Lone Star Samples', 'US', 'Houston', 29.76, -95.37, '14', '+17135550102'],
  ['Pacific Sample Co.', 'US', 'Los Angeles', 34.05, -118.24, '11', '+12135550103'],
  ['Maple Sample Metals', 'CA', 'Toronto', 43.7, -79.42, '10', '+14165550104'],
  ['Midland Sample Ltd', 'GB', 'Birmingham', 52.48, -1.9, '12', '+441214960105'],
  ['Thames Sample Cats', 'GB', 'London', 51.51, -0.05, '9', '+442079460106'],
  ['Muster Katalysator', 'DE', 'Frankfurt', 50.11, 8.68, '7', '+496990009107'],
  ['Beispiel Recycling', 'DE', 'Berlin', 52.52, 13.4, '15', '+493023125108'],
  ['Przykład Skup', 'PL', 'Łódź', 51.76, 19.46, '8', '+48500000109'],
] as const;

export async function insertBuyers(db: Database, now: Date): Promise<void> {
  for (const [companyName, regionCode, city, lat, lng, discountPct, phone] of SAMPLE_BUYERS) {
    const { id } = await findOrCreateUser(db, phone, now);
    await db
      .updateTable('users')
      .set({ regionCode, currency: getRegionCurrency(regionCode) })
      .where('id', '=', id)
      .execute();
    await saveBuyerProfile(db, id, {
      companyName,
      regionCode,
      address: `1 Sample Road, ${city}`,
      lat,
      lng,
      phone,
      website: 'https://example.com',
      discountPct,
      description:
        'We grade by code while you wait, pay the same day, and collect loads of 20 or more.',
      logoId: null,
    });
    for (let month = 0; month < PREPAID_MONTHS; month++) {
      await recordSubscriptionEvent(db, { phone, event: 'purchased', at: now });
    }
  }
}
