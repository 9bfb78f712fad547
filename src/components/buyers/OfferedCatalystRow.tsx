import type { ContactRequest } from '@troyline/domain/api/contactRequests';
import { formatMoney } from '@troyline/domain/format';
import { formatCount } from '@troyline/domain/text';
import type { OfferedCatalyst } from '../../hooks/useOfferedCatalysts';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface OfferedCatalystRowProps {
  request: ContactRequest;
  /** `undefined` if the request names none, and until the phone has it. */
  catalyst: OfferedCatalyst | undefined;
  onOpen: (catalystId: string) => void;
}

export function OfferedCatalystRow({ request, catalyst, onOpen }: OfferedCatalystRowProps) {
  const { catalystId, catalystCode, quantity } = request;
  if (catalystId === null) return <Text font="bold">{formatCount(quantity, 'catalyst')}</Text>;

  const rowProps = {
    title: `${quantity} × ${catalystCode}`,
    titleProps: { font: 'monoBold' },
  } as const;
  if (catalyst?.isWithdrawn) {
    return <ListRow {...rowProps} caption={`${catalyst.brand} · no longer in the catalog`} />;
  }
  const value = catalyst?.value;
  const unitValue = value && `catalog value ${formatMoney(value.net, value.currency)} each`;
  return (
    <ListRow
      {...rowProps}
      caption={[catalyst?.brand, unitValue].filter(Boolean).join(' · ')}
      onPress={() => onOpen(catalystId)}
    />
  );
}
