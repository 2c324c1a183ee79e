import { z } from 'zod';
import { idSchema } from './common.ts';

export const MAX_PHOTO_SIZE_BYTES = 5 * 1024 * 1024;

export const photoSchema = z.object({ id: idSchema });
export type Photo = z.infer<typeof photoSchema>;
