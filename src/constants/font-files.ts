/** The bundled font files for phones, by family name. */
export const FONT_FILES = {
  'Pretendard-Regular': require('@/assets/fonts/Pretendard-Regular.otf'),
  'Pretendard-SemiBold': require('@/assets/fonts/Pretendard-SemiBold.otf'),
  'GowunBatang-Regular': require('@/assets/fonts/GowunBatang-Regular.ttf'),
  'IBMPlexMono-Regular': require('@/assets/fonts/IBMPlexMono_400Regular.ttf'),
  'IBMPlexMono-SemiBold': require('@/assets/fonts/IBMPlexMono_600SemiBold.ttf'),
  'GowunDodum-Regular': require('@/assets/fonts/GowunDodum-Regular.ttf'),
  'Jua-Regular': require('@/assets/fonts/Jua-Regular.ttf'),
  'DoHyeon-Regular': require('@/assets/fonts/DoHyeon-Regular.ttf'),
  'Gaegu-Bold': require('@/assets/fonts/Gaegu-Bold.ttf'),
  Ionicons: require('@/assets/fonts/Ionicons.ttf'),
};
