import { useNavigation } from '@react-navigation/native';
import { MAX_WATCHED_CATALYSTS } from '@troyline/domain/api/catalog';
import type { Navigation } from '../../navigation/routes';
import { Dialog } from '../ui/Dialog';

export function WatchLimitDialog({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation<Navigation>();

  function openWatchlist(): void {
    onClose();
    navigation.navigate('Watchlist');
  }

  return (
    <Dialog
      title={`You are watching ${MAX_WATCHED_CATALYSTS} catalysts`}
      message="That is the most the watchlist holds. Take the star off one first."
      confirm={{ label: 'See watchlist', onPress: openWatchlist }}
      onCancel={onClose}
    />
  );
}
