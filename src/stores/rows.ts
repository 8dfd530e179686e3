/** The reducers that every list of rows shares. */
import type { PayloadAction } from '@reduxjs/toolkit';

export function putRow<Row extends { id: string }>(
  rows: Row[],
  { payload }: PayloadAction<Row>
): void {
  const index = rows.findIndex(({ id }) => id === payload.id);
  rows[index < 0 ? rows.length : index] = payload;
}

export function dropRow<Row extends { id: string }>(
  rows: Row[],
  action: PayloadAction<string>
): Row[] {
  return rows.filter(({ id }) => id !== action.payload);
}

export function dropSoldierRows<Row extends { soldierId: string }>(
  rows: Row[],
  action: PayloadAction<string>
): Row[] {
  return rows.filter(({ soldierId }) => soldierId !== action.payload);
}
