import { SEARCH_MODES } from '@troyline/domain/api/search';
import { MAX_KEY_LENGTH } from '@troyline/domain/search/keys';
import type { RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { CatalystSearch } from '../../hooks/useCatalystSearch';
import { CARD_PADDING, FONTS } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Segmented } from '../ui/Segmented';

const MODE_LABELS = { code: 'Code/serial', model: 'Car model' };
const PLACEHOLDERS = { code: 'Code or serial number', model: 'Brand and model' };

interface SearchFieldProps {
  search: CatalystSearch;
  inputRef: RefObject<TextInput | null>;
  autoFocus: boolean;
}

export function SearchField({ search, inputRef, autoFocus }: SearchFieldProps) {
  const { setText, clearText, mode, request } = search;
  const text = useStore(search.textStore);
  return (
    <Input
      ref={inputRef}
      role="searchbox"
      aria-label="Search the catalog"
      placeholder={PLACEHOLDERS[mode]}
      value={text}
      onChangeText={setText}
      maxLength={MAX_KEY_LENGTH}
      autoFocus={autoFocus}
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      autoCapitalize={request.mode === 'code' ? 'characters' : 'words'}
      enterKeyHint="search"
      style={mode === 'code' && text !== '' && styles.code}
      leading={<Icon name="search" color="muted" />}
      trailing={
        text !== '' && (
          <View style={styles.clearButton}>
            <IconButton icon="x" label="Clear search" color="muted" onPress={clearText} />
          </View>
        )
      }
    />
  );
}

export function SearchModePicker({ search }: { search: CatalystSearch }) {
  return (
    <Segmented
      label="Search by"
      options={SEARCH_MODES}
      optionLabels={MODE_LABELS}
      value={search.mode}
      onChange={search.chooseMode}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.mono },
  clearButton: { marginRight: -CARD_PADDING },
});
