import { z } from 'zod';

/** `unwritable` is a full, read-only or failing disk. `damaged` is a corrupt database file. */
export const storageStateSchema = z.enum(['ok', 'low', 'unwritable', 'damaged']);
export type StorageState = z.infer<typeof storageStateSchema>;
