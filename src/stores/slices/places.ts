/** The map's pins: each soldier's unit and the user's own. Sealed, since a unit's position is sensitive. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { Weather } from '@/lib/api/weather';
import { type Pin, type Places, placesSchema } from '@/lib/map/places';
import { inSameCell, type Point, wrapLongitude } from '@/lib/map/point';

import type { SavedSlice } from '../saved-slice';
import { soldierRemoved } from './soldiers';

const initialState: Places = { units: [], own: null };

function moved(pin: Pin | null | undefined, to: Point): Pin {
  const point = { lat: to.lat, lng: wrapLongitude(to.lng) };
  return pin?.weather && inSameCell(pin, point) ? { ...point, weather: pin.weather } : point;
}

const unitOf = ({ units }: Places, id: string): Pin | undefined =>
  units.find(({ soldierId }) => soldierId === id);

function dropUnit(state: Places, { payload: id }: { payload: string }): void {
  if (unitOf(state, id)) state.units = state.units.filter(({ soldierId }) => soldierId !== id);
}

const slice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    unitPlaced(state, { payload }: PayloadAction<Point & { soldierId: string }>) {
      const { soldierId } = payload;
      const pin = moved(unitOf(state, soldierId), payload);
      dropUnit(state, { payload: soldierId });
      state.units.push({ ...pin, soldierId });
    },
    /** Takes the soldier's id. */
    unitCleared: (state, action: PayloadAction<string>) => dropUnit(state, action),
    ownPinPlaced(state, { payload }: PayloadAction<Point & { byHand: boolean }>) {
      state.own = { ...moved(state.own, payload), byHand: payload.byHand };
    },
    ownPinCleared(state) {
      state.own = null;
    },
    weatherRead(state, { payload }: PayloadAction<{ at: Point; weather: Weather }>) {
      for (const pin of [state.own, ...state.units]) {
        if (pin && inSameCell(pin, payload.at)) pin.weather = payload.weather;
      }
    },
  },
  extraReducers: (builder) => builder.addCase(soldierRemoved, dropUnit),
  selectors: {
    selectUnit: unitOf,
    selectOwnPin: (state): Places['own'] => state.own,
  },
});

export const { unitPlaced, unitCleared, ownPinPlaced, ownPinCleared, weatherRead } = slice.actions;
export const { selectUnit, selectOwnPin } = slice.selectors;

export const savedPlaces: SavedSlice<Places> = {
  reducer: slice.reducer,
  schema: v.lazy(() => placesSchema),
  keeping: 'sealed',
};
