import { MAX_CHARTED_CATALYSTS } from '@troyline/domain/api/history';
import { useWatchlist } from '../../context/watchlist';
import { CatalystPicker } from '../catalog/CatalystPicker';
import { Body } from '../ui/Body';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';

const TITLE = 'Add a catalyst';

interface AddCatalystSheetProps {
  chartedIds: string[];
  onPick: (id: string) => void;
  onClose: () => void;
}

export function AddCatalystSheet({ chartedIds, onPick, onClose }: AddCatalystSheetProps) {
  const unchartedWatchlist = useWatchlist().watchlist.filter(({ id }) => !chartedIds.includes(id));

  if (chartedIds.length >= MAX_CHARTED_CATALYSTS) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <Body>
          <EmptyState
            icon="layers"
            title={`The chart holds ${MAX_CHARTED_CATALYSTS} catalysts`}
            advice="Tap one of them to switch it off, then add another."
          >
            <Button label="Back to the chart" onPress={onClose} />
          </EmptyState>
        </Body>
      </Sheet>
    );
  }

  const watchlistRows = unchartedWatchlist.length > 0 && (
    <>
      <SectionHeader title="Watching" />
      <CardList>
        {unchartedWatchlist.map(({ id, code }) => (
          <ListRow
            key={id}
            title={code}
            titleProps={{ font: 'monoBold' }}
            onPress={() => onPick(id)}
          />
        ))}
      </CardList>
    </>
  );
  return (
    <CatalystPicker
      title={TITLE}
      idleContent={watchlistRows}
      onPick={({ id }) => onPick(id)}
      onClose={onClose}
    />
  );
}
