import type { Timestamp } from '@troyline/domain/days';
import { isStale } from '@troyline/domain/prices';
import { usePreferences } from '../../context/preferences';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/dates';
import { Notice } from './Notice';

interface PriceNoticesProps {
  /** The oldest quote behind the amounts on the screen. */
  quotedAt: Timestamp | null | undefined;
  isOutdated: boolean;
  /** The currency of the amounts, if it is meant to be the user's own. */
  currency?: string;
}

/** Says when the amounts on a screen are saved, stale, or not in the user's currency. */
export function PriceNotices({ quotedAt, isOutdated, currency }: PriceNoticesProps) {
  const now = useNow();
  const chosenCurrency = usePreferences().pricing.currency;
  const age = quotedAt ? `Showing prices from ${formatInstant(quotedAt, now)}.` : '';
  const message = isOutdated ? `Waiting for a connection. ${age}` : age;
  return (
    <>
      {quotedAt && isStale(quotedAt, now) ? (
        <Notice
          isWarning
          icon="clock"
          message={`Stale prices, more than 24 hours old. ${message}`}
        />
      ) : (
        age !== '' && isOutdated && <Notice icon="wifi-off" message={message} />
      )}
      {currency !== undefined && currency !== chosenCurrency && (
        <Notice
          isWarning
          message={`There is no recent exchange rate for ${chosenCurrency}, so amounts are in US dollars.`}
        />
      )}
    </>
  );
}
