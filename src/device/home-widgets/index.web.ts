import type { HomeWidgets } from './types';

export const homeWidgets: HomeWidgets | null = null;
