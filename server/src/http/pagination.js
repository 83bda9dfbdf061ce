import { buildTextSchema, makeOptional } from '@lingban/domain/validation/fields';
import { z } from 'zod';

function decodeCursor(cursor, context) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    context.addIssue({ code: 'custom' });
    return z.NEVER;
  }
}

export const searchSchema = makeOptional(buildTextSchema(100));

/** A bigint identity column, which pg returns as text. */
export const sequenceIdSchema = z.string().regex(/^\d{1,18}$/);

/** The parsed `cursor` is the sort key of the previous page's last row, one value per `sortKeySchemas` entry. */
export function buildPageQuerySchema(...sortKeySchemas) {
  const sortKeySchema = z.tuple(sortKeySchemas);
  return z.object({
    limit: z.coerce.number().int().min(1).max(500).default(50),
    cursor: makeOptional(z.string().transform(decodeCursor).pipe(sortKeySchema)).meta({
      description: 'The nextCursor of the previous page',
      contentEncoding: 'base64url',
      contentMediaType: 'application/json',
      contentSchema: z.toJSONSchema(sortKeySchema, { io: 'input' }),
    }),
  });
}

/** `rows` is the result of a query with `LIMIT limit + 1`. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const hasNextPage = rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage
      ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url')
      : null,
  };
}

export const offsetPageQuerySchema = buildPageQuerySchema(z.int().min(0));

/** Pages a short list that is already in memory, with a query of `offsetPageQuerySchema`. */
export function slicePage(allRows, { limit, cursor }) {
  const offset = cursor?.[0] ?? 0;
  return buildPage(allRows.slice(offset, offset + limit + 1), limit, () => [offset + limit]);
}
