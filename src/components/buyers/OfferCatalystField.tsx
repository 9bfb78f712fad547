import type { DecimalString } from '@troyline/domain/decimal';
import { formatMoney } from '@troyline/domain/format';
import { computeBuyerOffer } from '@troyline/domain/valuation';
import { useState } from 'react';
import { useCatalyst } from '../../hooks/useCatalyst';
import { CatalystPicker } from '../catalog/CatalystPicker';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { PriceNotices } from '../ui/PriceNotices';

interface OfferCatalystFieldProps {
  catalystId: string | null;
  discountPct: DecimalString;
  onChange: (catalystId: string | null) => void;
}

/** The offered catalyst, with the price of a buyer who pays `discountPct` below its value. */
export function OfferCatalystField({ catalystId, discountPct, onChange }: OfferCatalystFieldProps) {
  const [isPicking, setIsPicking] = useState(false);
  const catalyst = useCatalyst(catalystId ?? undefined).value;
  const unitPrice = catalyst && computeBuyerOffer(catalyst, discountPct);

  function chooseCatalyst(id: string | null): void {
    onChange(id);
    setIsPicking(false);
  }

  return (
    <>
      <Field label="Catalyst (optional)">
        <CardList>
          <ListRow
            title={catalystId ? (catalyst?.code ?? '…') : 'Choose a catalyst'}
            titleProps={{ font: catalystId ? 'monoBold' : 'regular' }}
            caption={catalyst?.brand}
            onPress={() => setIsPicking(true)}
          />
          {unitPrice ? (
            <ListRow
              title="This buyer pays"
              value={`${formatMoney(unitPrice, catalyst.prices.currency)} each`}
            />
          ) : null}
        </CardList>
      </Field>
      {catalyst && <PriceNotices quotedAt={catalyst.value?.quotedAt} />}
      {isPicking && (
        <CatalystPicker
          title="Choose a catalyst"
          header={
            catalystId !== null && (
              <Button label="Leave the catalyst out" onPress={() => chooseCatalyst(null)} />
            )
          }
          onPick={({ id }) => chooseCatalyst(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
