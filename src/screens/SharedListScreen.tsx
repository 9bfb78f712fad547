import { TOTAL_FOOTNOTE } from '@troyline/domain/priceLists/totals';
import { SharedItemRow } from '../components/priceLists/SharedItemRow';
import { TotalCard } from '../components/priceLists/TotalCard';
import { Body, ListBody } from '../components/ui/Body';
import { PriceAgeNotice } from '../components/ui/PriceNotices';
import { PendingView } from '../components/ui/ResourceView';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useSharedList } from '../hooks/useSharedList';
import type { ScreenProps } from '../navigation/routes';

export function SharedListScreen({ route }: ScreenProps<'SharedList'>) {
  const resource = useSharedList(route.params.token);
  const list = resource.value;

  if (!list) {
    return (
      <Screen title="Shared list">
        <Body>
          <PendingView resource={resource} skeletonHeights={[90, 220]} />
        </Body>
      </Screen>
    );
  }

  return (
    <Screen title={list.title} subtitle="Shared with you · read-only">
      <ListBody
        sections={[{ key: 'items', data: list.items }]}
        renderItem={(item) => <SharedItemRow item={item} currency={list.currency} />}
        footer={
          <Text size="caption" color="muted">
            {list.items.length > 0 ? TOTAL_FOOTNOTE : 'This list is empty.'}
          </Text>
        }
        onRefresh={resource.refresh}
      >
        <PriceAgeNotice quotedAt={list.quotedAt} outdatedReason={resource.outdatedReason} />
        <TotalCard listTotal={list} />
      </ListBody>
    </Screen>
  );
}
