import type { SearchResult } from '@troyline/domain/api/search';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useCatalystSearch } from '../../hooks/useCatalystSearch';
import { SCREEN_PADDING } from '../../utils/theme';
import { Sheet } from '../ui/Sheet';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

interface CatalystPickerProps {
  title: string;
  header?: ReactNode;
  idleContent?: ReactNode;
  onPick: (catalyst: SearchResult) => void;
  onClose: () => void;
}

/** Search in a sheet. After a pick the field is empty and focused, ready for the next code. */
export function CatalystPicker({ title, onPick, onClose, ...listProps }: CatalystPickerProps) {
  const search = useCatalystSearch();
  const inputRef = useRef<TextInput>(null);

  function handlePick(catalyst: SearchResult): void {
    search.setText('');
    inputRef.current?.focus();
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
