import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportOutcome } from '@/src/api/contacts';
import { SectionedList } from '@/src/shared/components/SectionedList';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { listSkipReasons, UNNAMED_ENTRY_TITLE } from '../lib/address-book';
import { formatContactCount } from '../lib/contact-text';

const ICON_SIZE = 64;

function renderRow(outcome: ImportOutcome): ReactElement {
  return (
    <ListRow
      title={outcome.name || UNNAMED_ENTRY_TITLE}
      subtitle={
        <Text variant="detail" color="textSecondary">
          {listSkipReasons(outcome).join('\n')}
        </Text>
      }
    />
  );
}

export function ImportSummary({ outcomes }: { outcomes: ImportOutcome[] }): ReactElement {
  const imported = outcomes.filter(({ status }) => status === 'imported');
  const skipped = outcomes.filter(({ status }) => status !== 'imported');
  const partlyImported = imported.filter(({ skippedPhones }) => skippedPhones.length > 0);
  const hasImported = imported.length > 0;

  const heading = (
    <View style={styles.heading}>
      <IconTile
        round
        size={ICON_SIZE}
        icon={hasImported ? 'check' : 'alert-outline'}
        tone={hasImported ? 'success' : 'warning'}
      />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {hasImported ? `${formatContactCount(imported.length)} imported` : 'Nothing was imported'}
      </Text>
      <Text color="textSecondary" align="center">
        {skipped.length > 0
          ? `${formatContactCount(skipped.length)} skipped`
          : 'Your whole team can see them now.'}
      </Text>
    </View>
  );
  return (
    <Screen
      title="Import summary"
      back="close"
      scroll={false}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <SectionedList
        rows={[...skipped, ...partlyImported].map((outcome, index) => ({
          ...outcome,
          id: `${index}`,
        }))}
        getSectionLabel={({ status }) =>
          status === 'imported' ? 'Imported, with numbers left out' : 'Skipped'
        }
        renderRow={renderRow}
        ListHeaderComponent={heading}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  title: { marginTop: spacing.md },
});
