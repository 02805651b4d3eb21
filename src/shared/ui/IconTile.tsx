import { StyleSheet, View } from 'react-native';

import { sizes, tones, useColors, type Tone } from '@/src/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconTileProps {
  icon?: IconName;
  /** One character in place of an icon, such as a menu key. */
  text?: string;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  text,
  tone = 'primary',
  size = sizes.iconTile,
  round,
}: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size / (round ? 2 : 3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
      ) : (
        <Text variant="heading" color={foreground} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
