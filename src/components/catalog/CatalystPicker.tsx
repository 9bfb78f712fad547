import type { CatalystRecord } from '@troyline/domain/api/catalog';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalystSearch } from '../../hooks/useCatalystSearch';
import { SCREEN_PADDING } from '../../utils/theme';
import { Sheet } from '../ui/Sheet';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

interface CatalystPickerProps {
  title: string;
  header?: ReactNode;
  idleContent?: ReactNode;
  onPick: (catalyst: CatalystRecord) => void;
  onClose: () => void;
}

/** Search in a sheet. After a pick the field is empty and focused, ready for the next code. */
export function CatalystPicker({ title, onPick, onClose, ...listProps }: CatalystPickerProps) {
  const { search, inputRef } = useCatalystSearch();

  function handlePick(catalyst: CatalystRecord): void {
    search.clearText();
    onPick(catalyst);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.field}>
        <SearchField search={search} inputRef={inputRef} autoFocus />
      </View>
      <SearchResultList search={search} onPick={handlePick} {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 8 },
});
