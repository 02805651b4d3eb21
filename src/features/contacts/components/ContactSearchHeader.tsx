import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/src/shared/forms/SearchField';
import { StackHeader } from '@/src/shared/layout/StackHeader';
import { spacing } from '@/src/theme';

interface ContactSearchHeaderProps {
  title: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A stack header above a search field that stays in place while the results change. */
export function ContactSearchHeader({
  title,
  ...searchProps
}: ContactSearchHeaderProps): ReactElement {
  return (
    <>
      <StackHeader title={title} />
      <View style={styles.search}>
        <SearchField {...searchProps} label="Search contacts" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
