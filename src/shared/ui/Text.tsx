import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  fontFamilies,
  maxFontScale,
  typography,
  useColors,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/src/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Equal-width digits, for timers and prices. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const isHeadline = typography[variant].fontSize >= typography.title.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? maxFontScale.compact : maxFontScale.default}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
