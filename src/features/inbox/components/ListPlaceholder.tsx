import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useRefreshControl } from '@/src/shared/hooks/useRefreshControl';
import { createStyleHook, sizes, spacing } from '@/src/theme';

interface ListPlaceholderProps {
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/**
 * Holds a loading, error or empty state in place of a list. Switching `Screen` to its scrolling
 * body would remount the header, and take the focus from the search field.
 */
export function ListPlaceholder({ onRefresh, children }: ListPlaceholderProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: sizes.floatingButtonClearance,
  },
}));
