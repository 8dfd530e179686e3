/** A square window on a photo that is dragged and pinched, or moved by buttons and keys. */
import { type Dispatch, type ReactNode, type SetStateAction, useState } from 'react';
import { Image, Platform, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import type { Motion } from '@/components/ui/gesture';
import { GestureArea } from '@/components/ui/gesture-area';
import type { IconName } from '@/components/ui/icon';
import type { Picture } from '@/device/pictures/types';
import { useWords } from '@/hooks/use-words';
import { centred, dragged, type Framing, zoomed } from '@/lib/pictures/framing';
import { pictureWords } from '@/locales/pictures';

const NUDGE = 0.08;
const ZOOM_STEP = 1.25;
const WHEEL_PIXELS_TO_DOUBLE = 400;

interface Step {
  name: 'out' | 'in' | 'left' | 'up' | 'down' | 'right';
  icon: IconName;
  keys: string[];
  right?: number;
  down?: number;
  factor?: number;
}

const STEPS: Step[] = [
  { name: 'out', icon: 'remove-circle-outline', keys: ['-'], factor: 1 / ZOOM_STEP },
  { name: 'in', icon: 'add-circle-outline', keys: ['+', '='], factor: ZOOM_STEP },
  { name: 'left', icon: 'arrow-back', keys: ['ArrowLeft'], right: -NUDGE },
  { name: 'up', icon: 'arrow-up', keys: ['ArrowUp'], down: -NUDGE },
  { name: 'down', icon: 'arrow-down', keys: ['ArrowDown'], down: NUDGE },
  { name: 'right', icon: 'arrow-forward', keys: ['ArrowRight'], right: NUDGE },
];

function Thirds(): ReactNode {
  return (
    <>
      <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-white/50" />
      <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-white/50" />
    </>
  );
}

interface CropFrameProps {
  picture: Picture;
  framing: Framing;
  onChange: Dispatch<SetStateAction<Framing>>;
  /** Takes the place of the grid of thirds. */
  overlay?: ReactNode;
}

export function CropFrame({ picture, framing, onChange, overlay }: CropFrameProps): ReactNode {
  const t = useWords(pictureWords);
  const [room, setRoom] = useState(264);
  const size = Math.min(room, useWindowDimensions().height / 2);

  const drag = (right: number, down: number): void =>
    onChange((from) => dragged(picture, from, right, down));
  const zoom = (factor: number): void => onChange((from) => zoomed(picture, from, factor));

  function follow(_: Motion, { dx, dy, scale }: Motion): void {
    drag(dx / size, dy / size);
    zoom(scale);
  }
  const step = ({ right = 0, down = 0, factor = 1 }: Step): void => {
    drag(right, down);
    zoom(factor);
  };
  const wheelAndKeys = Platform.OS === 'web' && {
    tabIndex: 0 as const,
    onKeyDown(event: KeyboardEvent): void {
      const asked = STEPS.find(({ keys }) => keys.includes(event.key));
      if (!asked || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      step(asked);
    },
    onWheel: ({ deltaY }: WheelEvent) => zoom(2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE)),
  };

  // The image is laid out once, centred and covering the frame; only its transform changes.
  const rest = centred(picture);
  const laid = size / rest.side;
  const shown = size / framing.side;
  const placement = {
    left: -rest.x * laid,
    top: -rest.y * laid,
    width: picture.width * laid,
    height: picture.height * laid,
    transform: [
      { translateX: ((picture.width - framing.side) / 2 - framing.x) * shown },
      { translateY: ((picture.height - framing.side) / 2 - framing.y) * shown },
      { scale: shown / laid },
    ],
  };

  return (
    <View
      className="items-center gap-1"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <GestureArea
        testID="crop"
        onMove={follow}
        style={{ width: size, height: size }}
        accessible
        role="img"
        aria-label={t('crop.frame')}
        className="overflow-hidden bg-sunk web:cursor-move"
        {...wheelAndKeys}>
        <View pointerEvents="none" className="flex-1">
          <Image
            source={{ uri: picture.uri }}
            resizeMethod="none"
            className="absolute"
            style={placement}
          />
          {overlay ?? <Thirds />}
        </View>
      </GestureArea>
      <View className="flex-row flex-wrap justify-center">
        {STEPS.map((each) => (
          <IconButton
            key={each.name}
            icon={each.icon}
            label={t(`crop.${each.name}`)}
            onPress={() => step(each)}
          />
        ))}
      </View>
    </View>
  );
}
