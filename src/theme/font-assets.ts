import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

import { fontFamilies } from './typography';

export const fontAssets: Record<string, FontSource> = {
  ...MaterialCommunityIcons.font,
  [fontFamilies.medium]: require('@/assets/fonts/Figtree-Medium.ttf'),
  [fontFamilies.semiBold]: require('@/assets/fonts/Figtree-SemiBold.ttf'),
  [fontFamilies.bold]: require('@/assets/fonts/Figtree-Bold.ttf'),
  [fontFamilies.extraBold]: require('@/assets/fonts/Figtree-ExtraBold.ttf'),
};
