/** What the system says for the app: its name, its reasons for asking, and its widgets' names. */
import { NATIVE_NAMES, WIDGET_STYLES, type WidgetStyle } from '../src/lib/widgets/styles';
import type { Language } from '../src/lib/words/define';
import { widgetNames } from '../src/locales/widget-names';

export const APP_NAMES: Record<Language, string> = { ko: '마중', en: 'Majung' };

// Apple wants a reason for the camera and for motion because libraries link them. Neither is asked for.
const en = {
  NSCameraUsageDescription:
    'The photo picker includes camera support. Majung uses only photos that you pick, and never opens the camera.',
  NSFaceIDUsageDescription: 'Face ID unlocks your period note, if you choose to lock it.',
  NSLocationWhenInUseUsageDescription:
    'Your location places your pin on the map, to show the distance between you and your weather.',
  NSMicrophoneUsageDescription:
    'The microphone records the voice memos that you add to a call note.',
  NSMotionUsageDescription:
    'The location feature for your map pin includes motion support. Majung never reads your motion or fitness activity.',
  NSPhotoLibraryAddUsageDescription: 'Majung saves your countdown picture or logo to your photos.',
  NSPhotoLibraryUsageDescription:
    'Majung uses only the photo that you pick for a widget, background, logo or post.',
};

export const PERMISSION_TEXTS: Record<Language, typeof en> = {
  en,
  ko: {
    NSCameraUsageDescription:
      '사진 선택 기능에 카메라 지원이 들어 있어요. 마중은 직접 고른 사진만 쓰고, 카메라는 켜지 않아요.',
    NSFaceIDUsageDescription: '잠가 둔 생리 노트를 열 때 Face ID를 써요.',
    NSLocationWhenInUseUsageDescription:
      '지도에 내 위치를 표시하고, 두 사람 사이의 거리와 날씨를 보여 줄 때 써요.',
    NSMicrophoneUsageDescription: '통화 노트에 음성 메모를 녹음할 때 마이크를 써요.',
    NSMotionUsageDescription:
      '지도에 내 위치를 표시하는 기능에 동작 감지가 들어 있어요. 마중은 동작이나 운동 기록을 읽지 않아요.',
    NSPhotoLibraryAddUsageDescription: '전역일 화면이나 직접 만든 로고를 사진 앱에 저장해요.',
    NSPhotoLibraryUsageDescription: '위젯, 배경, 로고, 게시글에 넣으려고 고른 사진만 사용해요.',
  },
};

export function galleryWords(
  style: WidgetStyle,
  language: Language
): Record<'label' | 'description', string> {
  const table = widgetNames.tables[language];
  return { label: table[style]!, description: table[`${style}.about`]! };
}

/** react-native-android-widget fixes this name for a description, and labels follow it. */
export function androidStringName(style: WidgetStyle, part: string): string {
  return `widget_${NATIVE_NAMES[style].toLowerCase()}_${part}`;
}

export function androidWidgetStrings(language: Language): Record<string, string> {
  return Object.fromEntries(
    WIDGET_STYLES.flatMap((style) =>
      Object.entries(galleryWords(style, language)).map(([part, text]) => [
        androidStringName(style, part),
        text,
      ])
    )
  );
}
