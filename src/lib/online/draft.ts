/** The post being written, as it is kept on the device until the server has it. */
import { z } from 'zod';

export const draftSchema = z.object({
  text: z.string(),
  photo: z.object({ name: z.string(), uploadedId: z.string().optional() }).nullable(),
  /** The last try at sending. The same content goes out under the same key, even after a restart. */
  tried: z.object({ key: z.string(), text: z.string(), imageId: z.string().optional() }).nullable(),
});

export type Draft = z.infer<typeof draftSchema>;
