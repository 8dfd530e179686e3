/** Draws a scene in the views that react-native-android-widget turns into a bitmap. */
// The library calls these elements as plain functions, where React Compiler's hooks would throw.
'use no memo';

import type { JSX } from 'react';
import {
  FlexWidget,
  ImageWidget,
  type ImageWidgetSource,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import type { Day } from '@/lib/dates/day';
import type { Widget } from '@/lib/widgets/draw';
import { widgetLink } from '@/lib/widgets/link';
import { type Canvas, CANVASES, CORNER_RADIUS, LINE_BOX } from '@/lib/widgets/scene';
import { shapesSvg } from '@/lib/widgets/svg';

/** In dp. */
interface Cells {
  width: number;
  height: number;
}

/** The name of the file that app.config.ts puts among Android's assets. */
const DIGITS_FONT = 'IBMPlexMono_600SemiBold';
const STRETCH = {
  small: { least: 158, most: 200 },
  medium: { least: 310, most: 400 },
  tallest: 188,
};

/** Scales a layout to the cells, and stretches it as far as it stays handsome. */
function fitted({ width, height }: Cells): { canvas: Canvas; scale: number } {
  const form = width >= 250 && width > height ? 'medium' : 'small';
  const scale = Math.min(width / STRETCH[form].least, height / CANVASES[form].height);
  return {
    scale,
    canvas: {
      form,
      width: Math.min(width / scale, STRETCH[form].most),
      height: Math.min(height / scale, STRETCH.tallest),
    },
  };
}

export function androidLayout(widget: Widget, today: Day, cells: Cells): JSX.Element {
  const { canvas, scale } = fitted(cells);
  const scene = widget.draw(today, canvas);
  const { photo } = scene;
  const size = { width: canvas.width * scale, height: canvas.height * scale };
  // The library stretches the bitmap to this size before it crops, so it must stay square.
  const photoSide = Math.max(photo?.width ?? 0, canvas.height) * scale;

  return (
    <FlexWidget
      accessibilityLabel={scene.spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
      }}>
      <OverlapWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: widgetLink(widget.soldierId) }}
        accessibilityLabel={scene.spoken}
        style={{
          ...size,
          backgroundColor: scene.ground,
          borderRadius: CORNER_RADIUS,
          overflow: 'hidden',
        }}>
        {photo && (
          <ImageWidget
            // The types leave out `file:`, which the native side reads.
            image={photo.uri as ImageWidgetSource}
            imageWidth={photoSide}
            imageHeight={photoSide}
            resizeMode="cover"
            style={{ width: photo.width * scale, height: size.height }}
          />
        )}
        <SvgWidget svg={shapesSvg(scene)} style={size} />
        {scene.lines.map((line, index) => (
          <FlexWidget
            key={index}
            style={{
              marginLeft: line.x * scale,
              marginTop: (line.y - (line.size * LINE_BOX) / 2) * scale,
              width: line.width * scale,
              height: line.size * LINE_BOX * scale,
              justifyContent: 'center',
            }}>
            <TextWidget
              text={line.text}
              maxLines={1}
              truncate="END"
              allowFontScaling={false}
              style={{
                width: 'match_parent',
                color: line.colour,
                fontSize: line.size * scale,
                textAlign: line.align,
                fontWeight: '600',
                fontFamily: line.face === 'digits' ? DIGITS_FONT : undefined,
              }}
            />
          </FlexWidget>
        ))}
      </OverlapWidget>
    </FlexWidget>
  );
}
