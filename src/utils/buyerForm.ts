import { buyerProfileInputSchema, type BuyerProfile } from '@troyline/domain/api/buyerProfile';
import { formatPhone } from '@troyline/domain/phone';
import { z } from 'zod';
import { createNumberTextSchema } from './formSchemas';

const { website, discountPct, description } = buyerProfileInputSchema.shape;
const pinSchema = z.object({ lat: z.number(), lng: z.number() }, 'must be set');

/** The API's rules for a buyer profile, applied to the text in the form's fields. */
export const buyerFormSchema = buyerProfileInputSchema
  .omit({ lat: true, lng: true })
  .extend({
    pin: pinSchema.nullable().pipe(pinSchema),
    website: website.unwrap().unwrap(),
    discountPct: createNumberTextSchema('percent', discountPct),
    description: description.unwrap(),
  })
  .transform(({ pin, ...fields }) => ({ ...fields, ...pin }));

type BuyerFormValues = z.input<typeof buyerFormSchema>;

/** Without a profile, the form starts from the user's own phone number and region. */
export function toBuyerFormValues(
  profile: BuyerProfile | null,
  user: { phone: string; regionCode: string },
): BuyerFormValues {
  return {
    companyName: profile?.companyName ?? '',
    regionCode: profile?.regionCode ?? user.regionCode,
    address: profile?.address ?? '',
    pin: profile && { lat: profile.lat, lng: profile.lng },
    phone: formatPhone(profile?.phone ?? user.phone),
    website: profile?.website ?? '',
    discountPct: profile?.discountPct ?? '',
    description: profile?.description ?? '',
    logoId: profile?.logoId ?? null,
  };
}
