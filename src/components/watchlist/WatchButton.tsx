import { MAX_WATCHED_CATALYSTS } from '@troyline/domain/api/catalog';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../context/theme';
import { useWatchlist } from '../../context/watchlist';
import { Dialog } from '../ui/Dialog';
import { Touchable } from '../ui/Touchable';

/** Drawn here because the icon font has no filled star. */
const STAR_PATH = 'M12 2.5l3 6.2 6.8 1-4.9 4.8 1.2 6.7L12 18l-6.1 3.2 1.2-6.7-4.9-4.8 6.8-1z';

interface WatchButtonProps {
  catalyst: { id: string; code: string };
  onOpenWatchlist: () => void;
}

export function WatchButton({ catalyst, onOpenWatchlist }: WatchButtonProps) {
  const colors = useColors();
  const { watchlist, isFull, watchCatalyst, unwatchCatalyst } = useWatchlist();
  const [openDialog, setOpenDialog] = useState<'limit' | 'target' | null>(null);
  const watched = watchlist.find(({ id }) => id === catalyst.id);
  const isWatched = watched !== undefined;
  const closeDialog = () => setOpenDialog(null);

  function toggleWatched(): void {
    if (watched?.target) setOpenDialog('target');
    else if (isWatched) unwatchCatalyst(catalyst.id);
    else if (isFull) setOpenDialog('limit');
    else watchCatalyst(catalyst);
  }

  return (
    <>
      <Touchable
        role="checkbox"
        aria-label="Watch"
        aria-checked={isWatched}
        onPress={toggleWatched}
        style={styles.button}
      >
        <Svg width={24} height={24} aria-hidden>
          <Path
            d={STAR_PATH}
            fill={isWatched ? colors.brand : 'none'}
            stroke={isWatched ? colors.brand : colors.ink}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      </Touchable>
      {openDialog === 'target' && (
        <Dialog
          title={`Stop watching ${catalyst.code}?`}
          message="Your target for it is removed too."
          confirm={{
            label: 'Stop watching',
            variant: 'danger',
            onPress: () => {
              unwatchCatalyst(catalyst.id);
              closeDialog();
            },
          }}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'limit' && (
        <Dialog
          title={`You are watching ${MAX_WATCHED_CATALYSTS} catalysts`}
          message="That is the most the watchlist holds. Take the star off one first."
          confirm={{ label: 'See watchlist', onPress: onOpenWatchlist }}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
