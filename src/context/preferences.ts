import { getRegionCurrency, isRegionCode, type Pricing } from '@troyline/domain/regions';
import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useDeviceState } from './deviceState';

const FALLBACK_REGION = 'US';

export function getLocalePricing(): Pricing {
  const localeRegions = getLocales().map((locale) => locale.regionCode ?? '');
  const region = localeRegions.find(isRegionCode) ?? FALLBACK_REGION;
  return { region, currency: getRegionCurrency(region) };
}

/** Until the user confirms a region and currency, they come from the phone's locale. */
export function usePreferences() {
  const { pricingStore } = useDeviceState();
  const chosenPricing = useStore(pricingStore);
  return useMemo(
    () => ({
      pricing: chosenPricing ?? getLocalePricing(),
      isConfirmed: chosenPricing !== null,
      setPricing: (pricing: Pricing) => pricingStore.setState(pricing, true),
    }),
    [chosenPricing, pricingStore],
  );
}
