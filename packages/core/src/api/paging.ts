import * as z from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A cursor is the serial number of the last row seen, so new rows never shift a page. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
