import { STOCK_TITLE, useStartStock } from '../../hooks/useStartStock';
import { CardList } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';

export function StartStockCard() {
  const { startStock, error } = useStartStock();
  return (
    <>
      <CardList>
        <ListRow
          leading={<Icon name="package" color="brand" />}
          title={`Start “${STOCK_TITLE}”`}
          titleProps={{ font: 'bold' }}
          caption="List what you hold, and see its total and the day's change here."
          onPress={startStock}
        />
      </CardList>
      <ErrorNotice error={error} />
    </>
  );
}
