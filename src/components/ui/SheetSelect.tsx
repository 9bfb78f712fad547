import { includesWordPrefix } from '@troyline/domain/text';
import { useState } from 'react';
import { ListBody } from './Body';
import { CardList } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface SelectOption {
  value: string;
  label: string;
  /** Other names that a search finds this option by. */
  aliases?: string[];
}

export interface SelectProps {
  label: string;
  options: SelectOption[];
  value: string;
  onChange: (value: string) => void;
}

export function matchesOption({ label, aliases = [] }: SelectOption, searchText: string): boolean {
  return [label, ...aliases].some((name) => includesWordPrefix(name, searchText));
}

export function SheetSelect({ label, options, value, onChange }: SelectProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const matches = options.filter((option) => matchesOption(option, searchText));

  function chooseValue(chosenValue: string): void {
    onChange(chosenValue);
    setIsOpen(false);
  }

  return (
    <>
      <CardList>
        <ListRow
          title={label}
          value={options.find((option) => option.value === value)?.label}
          onPress={() => setIsOpen(true)}
        />
      </CardList>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListBody
            sections={[{ key: 'options', data: matches }]}
            renderItem={(option) => (
              <ListRow title={option.label} onPress={() => chooseValue(option.value)} />
            )}
          >
            <TextField label="Search" value={searchText} onChangeText={setSearchText} />
          </ListBody>
        </Sheet>
      )}
    </>
  );
}
