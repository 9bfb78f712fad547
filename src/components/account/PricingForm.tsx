import {
  CURRENCY_CODES,
  getCurrencyName,
  getRegionCurrency,
  type Pricing,
} from '@troyline/domain/regions';
import { useState } from 'react';
import { usePosition } from '../../hooks/usePosition';
import { findRegionAt } from '../../utils/location';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { RegionSelect } from './RegionSelect';

const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  value: code,
  label: `${code} · ${getCurrencyName(code)}`,
}));

interface PricingFormProps {
  initialPricing: Pricing;
  /** Starts from the phone's position, without a tap, if location is already allowed. */
  prefillsFromLocation?: boolean;
  submitLabel: string;
  onSubmit: (pricing: Pricing) => void;
}

const getRegionPricing = (region: string) => ({ region, currency: getRegionCurrency(region) });

export function PricingForm({
  initialPricing,
  prefillsFromLocation = false,
  submitLabel,
  onSubmit,
}: PricingFormProps) {
  const locator = usePosition();
  const [usesLocation, setUsesLocation] = useState(prefillsFromLocation);
  const [pickedPricing, setPickedPricing] = useState<Pricing | null>(null);
  const locatedRegion = usesLocation && locator.position ? findRegionAt(locator.position) : null;
  const manualPricing = pickedPricing ?? initialPricing;
  const isRegionDifferent = locatedRegion !== null && locatedRegion !== manualPricing.region;
  const pricing = isRegionDifferent ? getRegionPricing(locatedRegion) : manualPricing;

  function pickPricing(nextPricing: Pricing): void {
    setPickedPricing(nextPricing);
    setUsesLocation(false);
  }

  async function fillFromLocation(): Promise<void> {
    if (await locator.requestPosition()) setUsesLocation(true);
  }

  return (
    <>
      <Text color="muted">
        Your region sets the deductions and the buyers you see. Values are shown in your currency.
      </Text>
      <RegionSelect
        value={pricing.region}
        onChange={(region) => pickPricing(getRegionPricing(region))}
      />
      <Select
        label="Currency"
        options={CURRENCY_OPTIONS}
        value={pricing.currency}
        onChange={(currency) => pickPricing({ ...pricing, currency })}
      />
      <Button
        icon="navigation"
        label="Use my location"
        isBusy={locator.isLocating}
        onPress={fillFromLocation}
      />
      {locator.isUnavailable && (
        <Notice message="Location is off or not allowed. Pick your region from the list." />
      )}
      <Button variant="primary" label={submitLabel} onPress={() => onSubmit(pricing)} />
    </>
  );
}
