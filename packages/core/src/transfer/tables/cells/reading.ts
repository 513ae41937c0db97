import type { Cell } from '../sheet';

export type Value = string | number | boolean | null;

/** `note` tells of a repair. An `error` follows the cell's heading and text. */
export type Reading = { value: Value; note?: string } | { error: string };

export type CellReader = (cell: Cell) => Reading;

/** Full-width digits and letters become plain ones. */
export const plain = (cell: Cell) => String(cell).normalize('NFKC');
