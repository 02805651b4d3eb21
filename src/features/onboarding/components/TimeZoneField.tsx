import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { SearchField } from '@/src/shared/forms/SearchField';
import { SelectField } from '@/src/shared/forms/SelectField';
import { ListGroupItem } from '@/src/shared/ui/ListGroup';
import { spacing } from '@/src/theme';

import type { BusinessValues } from '../lib/profile-forms';
import { formatTimeZone, searchTimeZones } from '../lib/time-zones';

/** Edits `timeZone` in the surrounding FormProvider. */
export function TimeZoneField({ hint }: { hint?: string }): ReactElement {
  const { field, fieldState } = useController<BusinessValues>({ name: 'timeZone' });
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const options = searchTimeZones(query);

  return (
    <>
      <SelectField
        label="Time zone"
        icon="earth"
        value={formatTimeZone(field.value) ?? field.value}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => {
          setQuery('');
          setIsOpen(true);
        }}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Time zone"
        scroll={false}
        header={
          <SearchField
            label="Search by city or country"
            filled
            value={query}
            onChangeText={setQuery}
          />
        }
      >
        <FlashList
          data={options}
          keyExtractor={(option) => option.name}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <EmptyState
              icon="earth"
              title="No time zone found"
              message="Try the nearest large city, or a name such as Pacific Time."
            />
          }
          renderItem={({ item, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
              <ChoiceRow
                role="radio"
                title={item.title}
                subtitle={item.subtitle}
                checked={item.name === field.value}
                onPress={() => {
                  field.onChange(item.name);
                  setIsOpen(false);
                }}
              />
            </ListGroupItem>
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
