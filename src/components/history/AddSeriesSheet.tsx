import { MAX_CHARTED_CATALYSTS } from '@troyline/domain/api/history';
import { useWatchlist } from '../../context/watchlist';
import { useOwnLists } from '../../hooks/useOwnLists';
import {
  addCatalyst,
  listActiveCatalystIds,
  setPriceList,
  type Selection,
} from '../../utils/chart/selection';
import { isCatalystWatch } from '../../utils/watchlist/watches';
import { CatalystPicker } from '../catalog/CatalystPicker';
import { Body } from '../ui/Body';
import { CardList } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';

const TITLE = 'Add to the chart';

interface AddSeriesSheetProps {
  selection: Selection;
  onChange: (selection: Selection) => void;
  onClose: () => void;
}

export function AddSeriesSheet({ selection, onChange, onClose }: AddSeriesSheetProps) {
  const isUncharted = ({ id }: { id: string }) => !selection.activeKeys.includes(id);
  const watches = useWatchlist().watchlist.filter(isCatalystWatch).filter(isUncharted);
  const lists = useOwnLists().lists?.filter(isUncharted) ?? [];

  function applySelection(next: Selection): void {
    onChange(next);
    onClose();
  }

  const listSection = lists.length > 0 && (
    <>
      <SectionHeader title="My price lists" caption="One at a time" />
      <CardList>
        {lists.map(({ id, title }) => (
          <ListRow
            key={id}
            title={title}
            onPress={() => applySelection(setPriceList(selection, id))}
          />
        ))}
      </CardList>
    </>
  );

  if (listActiveCatalystIds(selection).length >= MAX_CHARTED_CATALYSTS) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <Body>
          <Notice
            icon="layers"
            message={`The chart holds ${MAX_CHARTED_CATALYSTS} catalysts. Tap one of them to switch it off, then add another.`}
          />
          {listSection}
        </Body>
      </Sheet>
    );
  }

  const watchSection = watches.length > 0 && (
    <>
      <SectionHeader title="Watching" />
      <CardList>
        {watches.map(({ id, code }) => (
          <ListRow
            key={id}
            title={code}
            titleProps={{ font: 'monoBold' }}
            onPress={() => applySelection(addCatalyst(selection, id))}
          />
        ))}
      </CardList>
    </>
  );
  const suggestions = (listSection || watchSection) && (
    <>
      {listSection}
      {watchSection}
    </>
  );
  return (
    <CatalystPicker
      title={TITLE}
      idleContent={suggestions}
      onPick={({ id }) => applySelection(addCatalyst(selection, id))}
      onClose={onClose}
    />
  );
}
