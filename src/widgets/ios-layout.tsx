/**
 * Draws a timeline entry in SwiftUI. Babel turns the function into text that the widget's own
 * runtime evaluates, so it can reach only its arguments and @expo/ui under the exported names,
 * and no syntax that needs a Babel helper, such as spreading or unpacking an array.
 */
import { Ellipse, Image, Rectangle, RoundedRectangle, Text, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  resizable,
  rotationEffect,
  scaleEffect,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { EntryProps, PackedLine, PackedShape } from './ios-timeline';

export function iosLayout(
  faces: EntryProps,
  environment: WidgetEnvironment<{ slot: string }>
): JSX.Element {
  'widget';
  // A number that nobody holds shows the first. iOS asks for a placeholder with no faces at all.
  const props = faces[environment.configuration.slot] ?? faces.slot1;
  const onLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const small = environment.widgetFamily === 'systemSmall';
  const scene = onLockScreen ? props?.lock : small ? props?.small : props?.medium;
  const ground = onLockScreen ? '#00000000' : (props?.ground ?? '#FAF8F1');
  // A tinted home screen would paint the ground and the shade in the colour of the text.
  const inColour = !onLockScreen && environment.widgetRenderingMode !== 'accented';
  const photo = onLockScreen ? undefined : props?.photo;
  const fill = (alignment: 'leading' | 'center'): ReturnType<typeof frame> =>
    frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity, alignment });

  const shapes = JSON.parse(scene?.shapes ?? '[]').map((shape: PackedShape, index: number) => {
    const { 0: x, 1: y, 2: width, 3: height, 4: colour, 5: radius, 6: turn } = shape;
    const modifiers = [
      foregroundStyle(colour),
      frame({ width, height }),
      rotationEffect(turn),
      offset({ x, y }),
    ];
    return radius < 0 ? (
      <Ellipse key={index} modifiers={modifiers} />
    ) : (
      <RoundedRectangle key={index} cornerRadius={radius} modifiers={modifiers} />
    );
  });

  const lines = JSON.parse(scene?.lines ?? '[]').map((line: PackedLine, index: number) => {
    const { 0: x, 1: y, 2: width, 3: size, 4: colour, 5: digits, 6: alignment, 7: text } = line;
    const face = font({ size, weight: 'semibold', design: digits ? 'monospaced' : 'default' });
    // In a widget a Text's modifiers are applied twice, so the offset goes on a stack around it.
    return (
      <ZStack
        key={index}
        modifiers={[frame({ width, height: size * 2, alignment }), offset({ x, y })]}>
        <Text modifiers={[face, foregroundStyle(colour), lineLimit(1), minimumScaleFactor(0.85)]}>
          {text}
        </Text>
      </ZStack>
    );
  });

  return (
    <ZStack
      modifiers={[
        fill('center'),
        accessibilityElement('ignore'),
        accessibilityLabel(props?.spoken ?? ''),
        containerBackground(ground, 'widget'),
        widgetURL(props?.link ?? 'majung:///'),
      ]}>
      {/* iOS 16 and StandBy draw no container background. */}
      {inColour && <Rectangle modifiers={[foregroundStyle(ground)]} />}
      {photo !== undefined && (
        <Image
          uiImage={photo.uri}
          modifiers={[
            resizable(),
            widgetAccentedRenderingMode('desaturated'),
            aspectRatio({ contentMode: 'fill' }),
            small ? fill('center') : frame({ width: photo.width }),
            clipped(),
            fill('leading'),
            opacity(inColour || !small ? 1 : 0.35),
          ]}
        />
      )}
      {photo !== undefined && small && inColour && (
        <Rectangle
          modifiers={[
            foregroundStyle({
              type: 'linearGradient',
              colors: photo.shade,
              startPoint: { x: 0.5, y: 0 },
              endPoint: { x: 0.5, y: 1 },
            }),
          ]}
        />
      )}
      <ZStack modifiers={[fill('center'), scaleEffect(props?.scale ?? 1)]}>
        {shapes}
        {lines}
      </ZStack>
    </ZStack>
  );
}
