/** The stickers' pictures, on a grid of 96. Lines take their ink from the group around them. */
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { StickerId } from '@/lib/api/cheers';

export const INK = '#2A2C20';
export const PAPER = '#FFFDF6';
const RED = '#DE5F76';
const BLUSH = '#F4A3A8';
const GOLD = '#F3C752';
const OLIVE = '#66783F';
const LEAF = '#7FB069';
const FUR = '#D3A273';

function Face({ x, y, asleep }: { x: number; y: number; asleep?: boolean }): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`} strokeWidth={1.7}>
      <Ellipse cx={-10} cy={4} rx={2.8} ry={1.9} fill={BLUSH} stroke="none" />
      <Ellipse cx={10} cy={4} rx={2.8} ry={1.9} fill={BLUSH} stroke="none" />
      {asleep ? (
        <>
          <Path d="M-9 -1.5q2.75 3.2 5.5 0M3.5 -1.5q2.75 3.2 5.5 0" />
          <Ellipse cx={0} cy={5} rx={1.4} ry={1.7} fill={INK} stroke="none" />
        </>
      ) : (
        <>
          <Path d="M-6 -.8v1M6 -.8v1" strokeWidth={3.2} />
          <Path d="M-2.5 3.5q2.5 3 5 0" />
        </>
      )}
    </G>
  );
}

function Spark({
  x,
  y,
  size = 1,
  fill = PAPER,
}: {
  x: number;
  y: number;
  size?: number;
  fill?: string;
}): ReactNode {
  return (
    <Path
      d="M0 -5Q.8 -.8 5 0Q.8 .8 0 5Q-.8 .8 -5 0Q-.8 -.8 0 -5Z"
      transform={`translate(${x} ${y}) scale(${size})`}
      fill={fill}
      stroke="none"
    />
  );
}

const around = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => (index * 360) / count);

export const STICKER_ART: Record<StickerId, { ground: string; picture: ReactNode }> = {
  heart: {
    ground: '#F7D9DA',
    picture: (
      <>
        <Path
          d="M48 76C30 64 19 54 19 41c0-9 7-16 15-16 6 0 11 3 14 9 3-6 8-9 14-9 8 0 15 7 15 16 0 13-11 23-29 35Z"
          fill={RED}
        />
        <Path d="M25 40q.5-7 7-9" stroke={PAPER} />
        <Face x={48} y={49} />
        <Spark x={76} y={72} />
        <Spark x={20} y={19} size={0.8} />
      </>
    ),
  },
  salute: {
    ground: '#DDE5C3',
    picture: (
      <>
        <Path d="M31 87c0-13 8-20 22-20s22 7 22 20Z" fill={OLIVE} />
        <Path d="M44 70l9 8 9-8M53 78v9" strokeWidth={1.7} />
        <Circle cx={33} cy={29} r={7} fill={FUR} />
        <Circle cx={73} cy={29} r={7} fill={FUR} />
        <Path d="M32.5 29h.1M73.4 29h.1" stroke={BLUSH} strokeWidth={6} />
        <Ellipse cx={53} cy={50} rx={23} ry={21} fill={FUR} />
        <Path d="M35 35l2-15q16-7 32 0l2 15Z" fill={OLIVE} />
        <Path d="M30 40q23-15 46 0-23-3-46 0Z" fill={INK} />
        <Path d="M49 22.5h8M49 26.5h8" stroke={GOLD} strokeLinecap="butt" />
        <Ellipse cx={53} cy={58} rx={8} ry={6.5} fill={PAPER} stroke="none" />
        <Path d="M39 55h2M65 55h2" stroke={BLUSH} strokeWidth={3.8} />
        <Path d="M44 48v1M62 48v1M52 55h2" strokeWidth={3.4} />
        <Path d="M49.5 60q2.5 2 3.5-1.5 1 3.5 3.5 1.5M53 56v2.5" strokeWidth={1.4} />
        <Path d="M37 73Q22 70 15 60q-2-4 1-7l6-6 8 7-4 4 14 9Z" fill={OLIVE} />
        <Path d="M22 47l10-8c5-3 9 2 5 6l-8 8Z" fill={FUR} />
      </>
    ),
  },
  flower: {
    ground: '#FBEBC0',
    picture: (
      <>
        <Path d="M48 60v21" />
        <Path d="M48 81q-14 1-18-11 14-2 18 11ZM48 81q14 1 18-11-14-2-18 11Z" fill={LEAF} />
        {around(5).map((turn) => (
          <Path
            key={turn}
            d="M-7 -9C-18 -20 -8 -31 0 -25 8 -31 18 -20 7 -9Z"
            transform={`translate(48 42) rotate(${turn})`}
            fill={BLUSH}
          />
        ))}
        <Circle cx={48} cy={42} r={14} fill={GOLD} />
        <G transform="translate(48 40.5) scale(.85)">
          <Face x={0} y={0} />
        </G>
      </>
    ),
  },
  letter: {
    ground: '#CFE0EC',
    picture: (
      <>
        <G transform="rotate(-8 50 52)">
          <Rect x={23} y={33} width={56} height={39} rx={2} fill={PAPER} />
          <Path d="M24 71l20-19M78 71L58 52M24 34l27 23 27-23" strokeWidth={1.7} />
          <Path d="M51 64c-14-8-8-20 0-13 8-7 14 5 0 13Z" fill={RED} />
        </G>
        <Path d="M13 50l5-1M13 58l6-1M16 66l4-1" strokeWidth={1.7} />
        <Path
          d="M33 28c-10-6-6-14 0-9 6-5 10 3 0 9ZM48 22c-7-4-4-10 0-6 4-4 7 2 0 6Z"
          fill={RED}
          stroke="none"
        />
        <Spark x={76} y={79} size={0.8} />
      </>
    ),
  },
  star: {
    ground: '#DCD5EC',
    picture: (
      <>
        <Path d="M35 9h26v15L48 34 35 24Z" fill={RED} />
        <Path d="M48 10.2v21" stroke={PAPER} strokeWidth={6} strokeLinecap="butt" />
        <Path d="M48 29l10 16 18 5-12 14 1 18-17-6-17 6 1-18-12-14 18-5Z" fill={GOLD} />
        <Face x={48} y={57} />
        <Spark x={75} y={31} size={1.2} />
        <Spark x={21} y={33} size={0.8} />
        <Spark x={78} y={72} size={0.7} />
      </>
    ),
  },
  meal: {
    ground: '#F6DBC0',
    picture: (
      <>
        <Path d="M37 24q-3-3 0-5t0-5M48 21q-3-2 0-4t0-4M59 24q-3-3 0-5t0-5" stroke={PAPER} />
        <Path d="M24 50q-2-8 6-10 1-8 10-8 8-7 16 0 9 0 10 8 8 2 6 10Z" fill={PAPER} />
        <Path d="M38 42l2-1M48 37h2M56 43l2 1" strokeWidth={1.5} />
        <Path d="M38 74h20v7H38Z" fill={PAPER} />
        <Path d="M19 50h58c0 16-12 26-29 26S19 66 19 50Z" fill="#9CC4BB" />
        <Face x={48} y={60} />
      </>
    ),
  },
  moon: {
    ground: '#39496B',
    picture: (
      <>
        <Path d="M48 19A30 30 0 1 0 77 54C56 61 40 42 48 19Z" fill={GOLD} />
        <G transform="rotate(24 38 57)">
          <Face x={38} y={57} asleep />
        </G>
        <Path d="M58 36h6l-6 7h6M68 20h9l-9 10h9" stroke={PAPER} strokeWidth={1.9} />
        <Spark x={19} y={20} size={0.8} />
        <Spark x={78} y={76} size={0.9} fill={GOLD} />
      </>
    ),
  },
  clover: {
    ground: '#D9ECDD',
    picture: (
      <>
        <Path d="M48 50q-1 22 9 32" strokeWidth={3} />
        {around(4).map((turn) => (
          <G key={turn} transform={`translate(48 45) rotate(${turn + 45})`}>
            <Path d="M0 0L-10 -11C-21 -24 -9 -37 0 -27 9 -37 21 -24 10 -11Z" fill={LEAF} />
            <Path d="M0 -8v-10" stroke={PAPER} strokeWidth={1.7} />
          </G>
        ))}
        <Spark x={20} y={78} />
        <Spark x={79} y={17} size={0.8} fill={GOLD} />
      </>
    ),
  },
};
