import { useMemo, useState } from 'react';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { AddSeriesSheet } from '../components/history/AddSeriesSheet';
import { ChartView } from '../components/history/ChartView';
import { DayTable } from '../components/history/DayTable';
import { HistoryNotices } from '../components/history/HistoryNotices';
import { MissingSeriesNotice } from '../components/history/MissingSeriesNotice';
import { SeriesChips } from '../components/history/SeriesChips';
import { UsdToggle } from '../components/history/UsdToggle';
import { Body } from '../components/ui/Body';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { IncompleteLinkView, PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { useChartSelection } from '../hooks/useChartSelection';
import { useChartYear } from '../hooks/useChartYear';
import type { ScreenProps } from '../navigation/routes';
import { buildChartModel } from '../utils/chart/chartModel';
import { DEFAULT_SELECTION, toggleSeries, type Selection } from '../utils/chart/selection';
import { hasStatus } from '../utils/errors';

const TITLE = 'Price history';

export function PriceHistoryScreen(props: ScreenProps<'PriceHistory'>) {
  const { selection, changeSelection, showSelection } = useChartSelection(props);
  const showMetals = () => showSelection(DEFAULT_SELECTION);
  if (selection) {
    return (
      <PriceHistory selection={selection} onChange={changeSelection} onShowMetals={showMetals} />
    );
  }
  return (
    <Screen title={TITLE}>
      <Body>
        <IncompleteLinkView />
        <Button variant="link" label="Show metal prices" onPress={showMetals} />
      </Body>
    </Screen>
  );
}

interface PriceHistoryProps {
  selection: Selection;
  onChange: (selection: Selection) => void;
  onShowMetals: () => void;
}

function PriceHistory({ selection, onChange, onShowMetals }: PriceHistoryProps) {
  const [isTableShown, setIsTableShown] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [isInUsd, setIsInUsd] = useState(false);
  const resource = useChartYear(selection, isInUsd);
  const { value: year, missingSeries } = resource;
  const { activeKeys, range } = selection;
  const model = useMemo(
    () => year && buildChartModel(year, activeKeys, range),
    [year, activeKeys, range],
  );

  if (!year || !model) {
    return (
      <Screen title={TITLE}>
        <Body>
          {hasStatus(resource.error, 401) ? (
            <SignInPrompt purpose="follow a price list" />
          ) : (
            <PendingView resource={resource} skeletonHeights={[36, 62, 310, 44, 160]} />
          )}
          {missingSeries[0]?.error && (
            <Button variant="link" label="Show metal prices" onPress={onShowMetals} />
          )}
        </Body>
      </Screen>
    );
  }

  const handleToggle = (key: string) => onChange(toggleSeries(selection, key));
  const actions = (
    <>
      <UsdToggle isOn={isInUsd} onChange={setIsInUsd} />
      <IconButton
        icon={isTableShown ? 'trending-up' : 'grid'}
        label={isTableShown ? 'Show as chart' : 'Show as table'}
        onPress={() => setIsTableShown(!isTableShown)}
      />
    </>
  );
  const HistoryView = isTableShown ? DayTable : ChartView;

  return (
    <Screen title={TITLE} actions={actions}>
      <HistoryView
        model={model}
        selection={selection}
        onChange={onChange}
        onRefresh={resource.refresh}
      >
        <SeriesChips
          series={year.series}
          activeKeys={activeKeys}
          isLoading={missingSeries.some(({ error }) => !error)}
          onToggle={handleToggle}
          onAdd={() => setIsAdding(true)}
        />
        {missingSeries.map(({ key, error }) => (
          <MissingSeriesNotice key={key} error={error} onRemove={() => handleToggle(key)} />
        ))}
        <HistoryNotices
          model={model}
          outdatedReason={resource.outdatedReason}
          onShowUsd={() => setIsInUsd(true)}
        />
      </HistoryView>
      {isAdding && (
        <AddSeriesSheet
          selection={selection}
          onChange={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
