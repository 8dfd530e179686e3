import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import * as v from 'valibot';

import { type Remote, useRemote } from '@/hooks/use-remote';
import { useAppDispatch } from '@/hooks/use-store';
import { WEATHER_MINUTES, weatherSchema } from '@/lib/api/weather';
import type { Point } from '@/lib/map/point';
import { useWeatherQuery } from '@/stores/api/weather';
import { weatherRead } from '@/stores/slices/places';

/** Keeps a pin's weather current. The offline copy is sealed with the pin, never in the open cache. */
export function usePinWeather(pin: Point | undefined): Remote<unknown> {
  const dispatch = useAppDispatch();
  const query = useWeatherQuery(pin ? { lat: pin.lat, lng: pin.lng } : skipToken, {
    pollingInterval: WEATHER_MINUTES * 60_000,
    skipPollingIfUnfocused: true,
  });
  const { currentData, originalArgs: at } = query;

  useEffect(() => {
    // An answer of another shape must not make the stored pins unreadable.
    const read = v.safeParse(weatherSchema, currentData);
    if (at && read.success) dispatch(weatherRead({ at, weather: read.output }));
  }, [dispatch, at, currentData]);

  return useRemote({ ...query, currentData: undefined });
}
