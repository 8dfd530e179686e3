/** The bundled font files for browsers, by family name. */
export const FONT_FILES = {
  'Pretendard-Regular': require('@/assets/fonts/Pretendard-Regular.subset.woff2'),
  'Pretendard-SemiBold': require('@/assets/fonts/Pretendard-SemiBold.subset.woff2'),
  'GowunBatang-Regular': require('@/assets/fonts/GowunBatang-Regular.woff2'),
  'IBMPlexMono-Regular': require('@/assets/fonts/IBMPlexMono_400Regular.ttf'),
  'IBMPlexMono-SemiBold': require('@/assets/fonts/IBMPlexMono_600SemiBold.ttf'),
  'GowunDodum-Regular': require('@/assets/fonts/GowunDodum-Regular.woff2'),
  'Jua-Regular': require('@/assets/fonts/Jua-Regular.woff2'),
  'DoHyeon-Regular': require('@/assets/fonts/DoHyeon-Regular.woff2'),
  'Gaegu-Bold': require('@/assets/fonts/Gaegu-Bold.woff2'),
  Ionicons: require('@/assets/fonts/Ionicons.ttf'),
};
