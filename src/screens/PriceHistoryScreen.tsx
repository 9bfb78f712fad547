import { BASE_CURRENCY } from '@troyline/domain/market';
import { useCallback, useMemo, useState } from 'react';
import { SignInPrompt } from '../components/account/SignInPrompt';
import { AddCatalystSheet } from '../components/history/AddCatalystSheet';
import { ChartView } from '../components/history/ChartView';
import { DayRow } from '../components/history/DayRow';
import { HistoryNotices } from '../components/history/HistoryNotices';
import { MissingSeriesNotice } from '../components/history/MissingSeriesNotice';
import { RangePicker } from '../components/history/RangePicker';
import { SeriesChips } from '../components/history/SeriesChips';
import { StartDayNote } from '../components/history/StartDayNote';
import { Body, ListBody } from '../components/ui/Body';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { usePreferences } from '../context/preferences';
import { useChartSelection } from '../hooks/useChartSelection';
import { useHistory } from '../hooks/useHistory';
import type { ScreenProps } from '../navigation/routes';
import { buildChartModel } from '../utils/chart/chartModel';
import {
  DEFAULT_SELECTION,
  addCatalyst,
  listActiveCatalystIds,
  toggleSeries,
} from '../utils/chart/selection';
import { hasStatus } from '../utils/errors';

export function PriceHistoryScreen(props: ScreenProps<'PriceHistory'>) {
  const [selection, setSelection] = useChartSelection(props);
  const [isTableShown, setIsTableShown] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const [isUsdChosen, setIsUsdChosen] = useState(false);
  const { pricing } = usePreferences();
  const resource = useHistory(selection, isUsdChosen ? BASE_CURRENCY : pricing.currency);

  const history = resource.value;
  const { activeKeys, range, hasOfferBand } = selection;
  const model = useMemo(
    () => history && buildChartModel(history, activeKeys, range),
    [history, activeKeys, range],
  );
  const handleToggle = useCallback(
    (key: string) => setSelection((previous) => toggleSeries(previous, key)),
    [setSelection],
  );
  const openAddSheet = useCallback(() => setIsAdding(true), []);

  if (!history || !model) {
    return (
      <Screen title="Price history">
        <Body>
          {hasStatus(resource.error, 401) ? (
            <SignInPrompt purpose="follow a price list" />
          ) : (
            <PendingView resource={resource} skeletonHeights={[36, 80, 310, 44, 160]} />
          )}
          {resource.error && (selection.priceListId ?? selection.catalystIds[0]) !== undefined && (
            <Button
              variant="link"
              label="Show metal prices"
              onPress={() => setSelection(DEFAULT_SELECTION)}
            />
          )}
        </Body>
      </Screen>
    );
  }

  const chipsAndNotices = (
    <>
      <SeriesChips
        history={history}
        activeKeys={activeKeys}
        onToggle={handleToggle}
        isLoading={resource.missingSeries.some(({ error }) => !error)}
        onAdd={openAddSheet}
      />
      {resource.missingSeries.map(({ key, error }) => (
        <MissingSeriesNotice key={key} error={error} onRemove={() => handleToggle(key)} />
      ))}
      <HistoryNotices
        model={model}
        outdatedReason={resource.outdatedReason}
        isUsdChosen={isUsdChosen}
        onUsdChange={setIsUsdChosen}
      />
    </>
  );
  const rangePicker = (
    <RangePicker
      range={range}
      onChange={(nextRange) => setSelection({ ...selection, range: nextRange })}
    />
  );
  const viewToggle = (
    <IconButton
      icon={isTableShown ? 'trending-up' : 'grid'}
      label={isTableShown ? 'Show as chart' : 'Show as table'}
      onPress={() => setIsTableShown(!isTableShown)}
    />
  );

  return (
    <Screen title="Price history" actions={viewToggle}>
      {isTableShown ? (
        <ListBody
          sections={[{ key: 'days', data: [...model.days].reverse() }]}
          renderItem={(day) => <DayRow model={model} day={day} />}
          onRefresh={resource.refresh}
        >
          {chipsAndNotices}
          {rangePicker}
          <StartDayNote model={model} />
        </ListBody>
      ) : (
        <Body onRefresh={resource.refresh}>
          {chipsAndNotices}
          <ChartView
            model={model}
            hasOfferBand={hasOfferBand}
            onOfferBandChange={(isOn) => setSelection({ ...selection, hasOfferBand: isOn })}
            rangePicker={rangePicker}
          />
        </Body>
      )}
      {isAdding && (
        <AddCatalystSheet
          chartedIds={listActiveCatalystIds(selection)}
          onClose={() => setIsAdding(false)}
          onPick={(id) => {
            setSelection(addCatalyst(selection, id));
            setIsAdding(false);
          }}
        />
      )}
    </Screen>
  );
}
