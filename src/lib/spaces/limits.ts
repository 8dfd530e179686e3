/** Five spaces that are full of both kinds of record still fit a device's 1.9 MB entry. */
export const MAX_SPACES = 5;

/** For what a space's members share, and again for what each keeps private: some 600 events. */
export const MAX_RECORD_BYTES = 180_000;

/** What a record takes on a device beside its content: its key and ids. */
export const RECORD_OVERHEAD_BYTES = 160;
