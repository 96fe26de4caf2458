import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { filterBySearch } from '../../domain/text';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { RadioRow } from '../../ui/list/RadioRow';
import type { Option } from '../../ui/SegmentedControl';
import { SearchSheet } from '../../ui/sheet/SearchSheet';
import { Sheet } from '../../ui/sheet/Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

type FilterOption<Value> = Option<Value> & { itemCount: number };

type FilterChipProps<Value> = {
  label: string;
  options: readonly FilterOption<Value>[];
  /** Undefined while the filter is off. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** Offers the options that have items, and the selected one. */
export function FilterChip<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const offeredOptions = options
    .filter((option) => option.itemCount > 0 || option.value === value)
    .map((option) => ({ ...option, id: JSON.stringify(option.value) }));

  function selectValue(nextValue: Value | undefined): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  function renderOption({ itemCount, ...option }: FilterOption<Value> & { id: string }): ReactNode {
    return (
      <RadioRow
        key={option.id}
        title={option.label}
        subtitle={t`${plural(itemCount, { one: '# item', other: '# items' })}`}
        isSelected={option.value === value}
        onPress={() => selectValue(option.value)}
      />
    );
  }

  const sheetProps = {
    title: label,
    onClose: () => setIsOpen(false),
    footer: value !== undefined && (
      <Button label={t`Clear filter`} variant="secondary" onPress={() => selectValue(undefined)} />
    ),
  };
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen &&
        (offeredOptions.length > MAX_OPTIONS_WITHOUT_SEARCH ? (
          <SearchSheet
            {...sheetProps}
            searchLabel={t`Search`}
            findItems={(query) => filterBySearch(offeredOptions, query, (option) => [option.label])}
            renderItem={renderOption}
          />
        ) : (
          <Sheet {...sheetProps}>
            <RowCard>{offeredOptions.map(renderOption)}</RowCard>
          </Sheet>
        ))}
    </>
  );
}
