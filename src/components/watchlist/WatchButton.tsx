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
  const [isLimitShown, setIsLimitShown] = useState(false);
  const isWatched = watchlist.some(({ id }) => id === catalyst.id);

  function toggleWatched(): void {
    if (isWatched) unwatchCatalyst(catalyst.id);
    else if (isFull) setIsLimitShown(true);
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
      {isLimitShown && (
        <Dialog
          title={`You are watching ${MAX_WATCHED_CATALYSTS} catalysts`}
          message="That is the most the watchlist holds. Take the star off one first."
          confirm={{ label: 'See watchlist', onPress: onOpenWatchlist }}
          onCancel={() => setIsLimitShown(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
