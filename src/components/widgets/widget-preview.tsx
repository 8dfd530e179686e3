/** Draws a widget's scene in the app, as src/widgets draws it on a home screen. */
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Image, Platform, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { FONT_FILES } from '@/constants/font-files';
import { FONTS } from '@/constants/fonts';
import { CORNER_RADIUS, type Line, LINE_BOX, type Scene } from '@/lib/widgets/scene';
import { shapesSvg } from '@/lib/widgets/svg';

// A widget follows neither the font nor the text size that was chosen for the app.
const { strong, strongDigits } = FONTS.notebook;
const FILES = { [strong]: FONT_FILES[strong], [strongDigits]: FONT_FILES[strongDigits] };
const FAMILIES = {
  words: strong,
  digits: Platform.OS === 'web' ? `${strongDigits}, ${strong}` : strongDigits,
};

function PreviewLine({ line, loaded }: { line: Line; loaded: boolean }): ReactNode {
  const height = line.size * LINE_BOX;
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        position: 'absolute',
        left: line.x,
        top: line.y - height / 2,
        width: line.width,
        color: line.colour,
        fontFamily: loaded ? FAMILIES[line.face] : undefined,
        fontSize: line.size,
        lineHeight: height,
        textAlign: line.align,
      }}>
      {line.text}
    </Text>
  );
}

export function WidgetPreview({ scene, scale }: { scene: Scene; scale: number }): ReactNode {
  const [loaded] = useFonts(FILES);
  const { form, width, height, ground, photo } = scene;
  return (
    <View aria-hidden style={{ width: width * scale, height: height * scale, overflow: 'hidden' }}>
      <View
        style={[
          {
            width,
            height,
            overflow: 'hidden',
            transform: [{ scale }],
            transformOrigin: 'left top',
          },
          form !== 'lock' && { backgroundColor: ground, borderRadius: CORNER_RADIUS },
        ]}>
        {photo && (
          <Image
            accessibilityIgnoresInvertColors
            source={{ uri: photo.uri }}
            style={{ position: 'absolute', width: photo.width, height }}
          />
        )}
        <View className="absolute">
          <SvgXml xml={shapesSvg(scene)} />
        </View>
        {scene.lines.map((line, index) => (
          <PreviewLine key={index} line={line} loaded={loaded} />
        ))}
      </View>
    </View>
  );
}
