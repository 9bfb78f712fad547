/**
 * A row in grace was stored as listed until 7 days after its failed renewal, whatever was paid.
 * This clamps that time between the end of the paid period and 7 days after it. Hours, unlike
 * days, do not depend on the session's time zone.
 */
export const gracePeriodsMigration = `
update buyer_profiles
set subscription_listed_until = greatest(
  subscription_expires_at,
  least(subscription_listed_until, subscription_expires_at + interval '168 hours')
)
where subscription_status = 'grace';
`;
