import type { Timestamp } from '@troyline/domain/days';
import { isStale, isWeekendAfter } from '@troyline/domain/prices';
import { getRegionName } from '@troyline/domain/regions';
import { useMarket } from '../../context/market';
import { usePreferences } from '../../context/preferences';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/dates';
import { OUTDATED_TEXTS, type OutdatedReason } from '../../utils/resource';
import { Notice } from './Notice';

const OUTDATED_ICONS = { offline: 'wifi-off', serverError: 'cloud-off', slow: 'loader' } as const;

interface PriceNoticesProps {
  /** The oldest quote behind the amounts on the screen. */
  quotedAt: Timestamp | null | undefined;
  /** Of the screen's own request, if it has one. */
  outdatedReason?: OutdatedReason | null;
}

/** Says when amounts are stale, or could not be confirmed. */
export function PriceAgeNotice({ quotedAt, outdatedReason }: PriceNoticesProps) {
  const now = useNow();
  if (!quotedAt) return null;

  const age = `Showing prices from ${formatInstant(quotedAt, now)}.`;
  const message = outdatedReason ? `${OUTDATED_TEXTS[outdatedReason]} ${age}` : age;
  if (isStale(quotedAt, now)) {
    const weekendNote = isWeekendAfter(quotedAt, now)
      ? ' The markets are closed for the weekend.'
      : '';
    return (
      <Notice
        isWarning
        icon="clock"
        message={`Stale prices, more than 24 hours old. ${message}${weekendNote}`}
      />
    );
  }
  return outdatedReason && <Notice icon={OUTDATED_ICONS[outdatedReason]} message={message} />;
}

function PricingNotice() {
  const viewerMarket = useMarket().value;
  const chosenPricing = usePreferences().pricing;
  if (!viewerMarket) return null;

  const { region, currency } = viewerMarket.pricing;
  const shownCurrency = viewerMarket.market.current.currency;
  if (region !== chosenPricing.region || currency !== chosenPricing.currency) {
    const chosenName = `${getRegionName(chosenPricing.region)} · ${chosenPricing.currency}`;
    return (
      <Notice
        message={`Amounts are still for ${getRegionName(region)} · ${shownCurrency}, until the prices for ${chosenName} arrive.`}
      />
    );
  }
  return (
    shownCurrency !== currency && (
      <Notice
        isWarning
        message={`There is no recent exchange rate for ${currency}, so amounts are in US dollars.`}
      />
    )
  );
}

/** For amounts from the phone's market: their age, and any region or currency but the user's. */
export function PriceNotices({ quotedAt, outdatedReason }: PriceNoticesProps) {
  const market = useMarket();
  return (
    <>
      <PriceAgeNotice
        quotedAt={quotedAt}
        outdatedReason={market.outdatedReason ?? outdatedReason}
      />
      <PricingNotice />
    </>
  );
}
