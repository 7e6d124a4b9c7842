import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Divider } from './Card';
import { Column } from './Layout';
import { OptionRow, RadioList, type Option } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { ListSkeleton } from './Skeleton';
import { NoMatchesState } from './States';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

interface ChoiceProps {
  options: readonly Option[];
  /** The value of the checked option. */
  value: string | undefined;
  onChoose: (option: Option) => void;
  searchPlaceholder?: string;
}

interface ChoiceListProps extends ChoiceProps {
  onSearch: (search: string) => void;
  /** Shown under the options: the loading, error or empty state. */
  footer: ReactElement | null;
  renderLeading?: (option: Option) => ReactNode;
  onEndReached?: () => void;
}

/** A search field above virtualized options. The caller does the filtering. */
export function ChoiceList({
  options,
  value,
  onChoose,
  searchPlaceholder = 'Search',
  onSearch,
  footer,
  renderLeading,
  onEndReached,
}: ChoiceListProps): ReactElement {
  return (
    <Column fill gap="xs" style={styles.container}>
      <SearchField label="Search the list" placeholder={searchPlaceholder} onSearch={onSearch} />
      <FlatList
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <OptionRow
            role="radio"
            label={item.label}
            description={item.description}
            leading={renderLeading?.(item)}
            checked={item.value === value}
            onPress={() => onChoose(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={footer}
        initialNumToRender={15}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Column>
  );
}

function FilteredChoiceList({ options, ...props }: ChoiceProps): ReactElement {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(search.toLowerCase()),
  );
  const footer = search !== '' && matches.length === 0 ? <NoMatchesState search={search} /> : null;
  return <ChoiceList {...props} options={matches} onSearch={setSearch} footer={footer} />;
}

interface ChoiceSheetProps extends ChoiceProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A single choice among `options`, searchable when they are many. Choosing closes the sheet. */
export function ChoiceSheet({
  options,
  value,
  onChoose,
  searchPlaceholder,
  children,
  ...sheetProps
}: ChoiceSheetProps): ReactElement {
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function chooseOption(option: Option): void {
    onChoose(option);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} scrollable={!isSearchable}>
      {isSearchable ? (
        <FilteredChoiceList
          options={options}
          value={value}
          searchPlaceholder={searchPlaceholder}
          onChoose={chooseOption}
        />
      ) : (
        <RadioList options={options} value={value} onChoose={chooseOption} />
      )}
      {children}
    </Sheet>
  );
}

/** For the footer of a `ChoiceList`, whose rows have no card around them. */
export function ChoiceListSkeleton(): ReactElement {
  return (
    <Column style={styles.skeleton}>
      <ListSkeleton />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  skeleton: { marginHorizontal: -spacing.lg },
});
