import { z } from 'zod';

/** Excludes `/` and reserved forms, so that an id from a client cannot address another path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w:&\-. ]{0,199}$/);
