import { z } from 'zod';

export const speciesSchema = z.enum(['dog', 'cat']);
export type Species = z.infer<typeof speciesSchema>;
