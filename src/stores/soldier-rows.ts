/** The reducers of a list whose rows each belong to a soldier. */
import type { PayloadAction } from '@reduxjs/toolkit';

interface SoldierRow {
  id: string;
  soldierId: string;
}

export function putRow<Row extends SoldierRow>(rows: Row[], { payload }: PayloadAction<Row>): void {
  const index = rows.findIndex(({ id }) => id === payload.id);
  rows[index < 0 ? rows.length : index] = payload;
}

export function dropRow<Row extends SoldierRow>(rows: Row[], action: PayloadAction<string>): Row[] {
  return rows.filter(({ id }) => id !== action.payload);
}

export function dropSoldierRows<Row extends SoldierRow>(
  rows: Row[],
  action: PayloadAction<string>
): Row[] {
  return rows.filter(({ soldierId }) => soldierId !== action.payload);
}
