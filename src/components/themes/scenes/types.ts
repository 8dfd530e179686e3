/** What a scene is given. Each is 360 × 100 units, and something in it moves with the share served. */
import type { Character } from '@/lib/appearance/character';

export interface SceneProps {
  /** From 0 to 1. */
  share: number;
  character: Character;
  /** The colour that the scene's lower edge runs into. */
  ground: string;
  pick: (byDay: string, byNight: string) => string;
}
