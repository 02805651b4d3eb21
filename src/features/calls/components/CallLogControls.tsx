import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CallFilter } from '@/src/api/calls';
import { SearchField } from '@/src/shared/forms/SearchField';
import { Button } from '@/src/shared/ui/Button';
import { Chip, ChipRow } from '@/src/shared/ui/Chip';
import { spacing } from '@/src/theme';

const FILTER_OPTIONS: { value: CallFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'missed', label: 'Missed' },
  { value: 'voicemail', label: 'Voicemail' },
  { value: 'recorded', label: 'Recorded' },
];

interface CallLogControlsProps {
  filter: CallFilter;
  onFilterChange: (filter: CallFilter) => void;
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (text: string | null) => void;
}

/** One header row: the filter chips, or the search field in their place. */
export function CallLogControls({
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
}: CallLogControlsProps): ReactElement {
  if (searchText !== null) {
    return (
      <View style={styles.searchRow}>
        <SearchField
          filled
          autoFocus
          label="Search calls"
          placeholder="Name or number"
          value={searchText}
          onChangeText={onSearchTextChange}
          containerStyle={styles.searchField}
        />
        <Button
          variant="text"
          size="small"
          label="Cancel"
          onPress={() => onSearchTextChange(null)}
        />
      </View>
    );
  }
  return (
    <ChipRow>
      <Chip
        role="button"
        icon="magnify"
        label="Search calls"
        hideLabel
        onPress={() => onSearchTextChange('')}
      />
      {FILTER_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          selected={value === filter}
          onPress={() => onFilterChange(value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  searchField: { flex: 1 },
});
