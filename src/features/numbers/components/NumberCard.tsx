import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

interface NumberCardProps {
  heading: string;
  e164: string;
  caption?: string;
}

export function NumberCard({ heading, e164, caption }: NumberCardProps): ReactElement {
  return (
    <Card variant="brand" style={styles.card}>
      <Text variant="detail" weight="bold" color="accent">
        {heading}
      </Text>
      <Text variant="display" color="onBrand" numberOfLines={1} adjustsFontSizeToFit>
        {formatPhoneNumber(e164)}
      </Text>
      {!!caption && <Text color="onBrandSecondary">{caption}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs } });
