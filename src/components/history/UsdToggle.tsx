import { getCurrencySign } from '@troyline/domain/format';
import { BASE_CURRENCY } from '@troyline/domain/market';
import { useMarket } from '../../context/market';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

const USD_SIGN = getCurrencySign(BASE_CURRENCY);

/** In US dollars, a chart shows what the metals did apart from the exchange rate. */
export function UsdToggle({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}) {
  if (useMarket().value?.market.current.currency === BASE_CURRENCY) return null;
  return (
    <Chip aria-label={`Show in ${USD_SIGN}`} isChecked={isOn} onPress={() => onChange(!isOn)}>
      <Text size="caption" font={isOn ? 'bold' : 'regular'}>
        {USD_SIGN}
      </Text>
    </Chip>
  );
}
