import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../context/theme';
import { useWatchlist } from '../../context/watchlist';
import type { Subject } from '../../utils/watchlist/subjects';
import type { Watch } from '../../utils/watchlist/watches';
import { Dialog } from '../ui/Dialog';
import { Touchable } from '../ui/Touchable';
import { WatchLimitDialog } from './WatchLimitDialog';

/** Drawn here because the icon font has no filled star. */
const STAR_PATH = 'M12 2.5l3 6.2 6.8 1-4.9 4.8 1.2 6.7L12 18l-6.1 3.2 1.2-6.7-4.9-4.8 6.8-1z';

function describeLoss({ target, paid }: Watch): string {
  if (target && paid) return 'Your target and what you paid are removed too.';
  return target ? 'Your target for it is removed too.' : 'What you paid for it is removed too.';
}

export function WatchButton({ subject }: { subject: Subject }) {
  const colors = useColors();
  const { watchlist, canWatch, saveWatch, removeWatch } = useWatchlist();
  const [openDialog, setOpenDialog] = useState<'limit' | 'removal' | null>(null);
  const watch = watchlist.find(({ id }) => id === subject.id);
  const closeDialog = () => setOpenDialog(null);

  function toggleWatch(): void {
    if (watch?.target || watch?.paid) setOpenDialog('removal');
    else if (watch) removeWatch(subject.id);
    else if (canWatch(subject)) saveWatch(subject);
    else setOpenDialog('limit');
  }

  function confirmRemoval(): void {
    removeWatch(subject.id);
    closeDialog();
  }

  return (
    <>
      <Touchable
        role="checkbox"
        aria-label="Watch"
        aria-checked={watch !== undefined}
        onPress={toggleWatch}
        style={styles.button}
      >
        <Svg width={24} height={24} aria-hidden>
          <Path
            d={STAR_PATH}
            fill={watch ? colors.brand : 'none'}
            stroke={watch ? colors.brand : colors.ink}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      </Touchable>
      {openDialog === 'removal' && watch && (
        <Dialog
          title={`Stop watching ${subject.label}?`}
          message={describeLoss(watch)}
          confirm={{ label: 'Stop watching', variant: 'danger', onPress: confirmRemoval }}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'limit' && <WatchLimitDialog onClose={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
