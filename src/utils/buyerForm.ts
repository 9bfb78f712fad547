import {
  buyerFieldsSchema,
  type BuyerProfile,
  type BuyerProfileInput,
} from '@troyline/domain/api/buyerProfile';
import { formatPhone } from '@troyline/domain/phone';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { createNumberTextSchema } from './formSchemas';

const { website, discountPct } = buyerFieldsSchema.shape;
const pinSchema = z.object({ lat: z.number(), lng: z.number() }, 'must be set');

/** The API's rules for a buyer profile, applied to the text in the form's fields. */
export const buyerFormSchema = buyerFieldsSchema
  .omit({ lat: true, lng: true })
  .extend({
    pin: pinSchema.nullable().pipe(pinSchema),
    website: website.unwrap(),
    discountPct: createNumberTextSchema('percent', discountPct),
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

/** The fields of `input` that differ from `profile`. */
export function pickChangedFields(
  input: BuyerProfileInput,
  profile: BuyerProfile,
): Partial<BuyerProfileInput> {
  return pickBy(input, (value, name) => value !== profile[name as keyof BuyerProfileInput]);
}
