import { ListActions } from '../components/priceLists/ListActions';
import { ListEditor } from '../components/priceLists/ListEditor';
import { PriceListGate } from '../components/priceLists/PriceListGate';
import { SyncNotices } from '../components/priceLists/SyncNotices';
import { Body } from '../components/ui/Body';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import type { PriceLists } from '../hooks/usePriceLists';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Price list';

export function PriceListEditorScreen({ route, navigation }: ScreenProps<'PriceListEditor'>) {
  function renderMissingList(priceLists: PriceLists) {
    return (
      <Screen title={TITLE}>
        <Body>
          <SyncNotices priceLists={priceLists} />
          {priceLists.isSynced && !priceLists.error ? (
            <EmptyState icon="list" title="This price list no longer exists.">
              <Button label="My price lists" onPress={() => navigation.popTo('PriceLists')} />
            </EmptyState>
          ) : (
            <PendingView resource={priceLists} skeletonHeights={[180, 48, 70, 220]} />
          )}
        </Body>
      </Screen>
    );
  }

  return (
    <PriceListGate title={TITLE}>
      {(priceLists) => {
        const list = priceLists.lists.find(({ id }) => id === route.params.id);
        if (!list) return renderMissingList(priceLists);

        const actions = (
          <ListActions
            list={list}
            priceLists={priceLists}
            onDelete={() => {
              navigation.goBack();
              priceLists.deleteList(list);
            }}
          />
        );
        return (
          <Screen
            title={list.title}
            subtitle={list.shareUrl ? 'Shared by link' : undefined}
            actions={actions}
          >
            <ListEditor
              list={list}
              priceLists={priceLists}
              onOpenHistory={() =>
                navigation.navigate('PriceHistory', { priceListId: list.id, range: '30' })
              }
              onOpenCatalyst={(id) => navigation.push('Catalyst', { id })}
            />
          </Screen>
        );
      }}
    </PriceListGate>
  );
}
