import { z } from 'zod';
import { idSchema } from '../values/schemas';
import { emailSchema } from './account-fields';

/** After a `#`, so that no server's log holds the key. */
export const SIGN_IN_LINK_MARK = '#email=';

const PARTS = /#email=(?<email>[^&]+)&key=(?<requestId>[\w-]{36})(?<key>[\w-]{43})/;

const partsSchema = z.object({ requestId: idSchema, key: z.string(), email: emailSchema });
export type SignInLink = z.infer<typeof partsSchema>;

export function signInLink(publicUrl: string, { requestId, key, email }: SignInLink): string {
  return `${publicUrl}/sign-in${SIGN_IN_LINK_MARK}${email}&key=${requestId}${key}`;
}

const NOT_A_LINK = 'Paste the whole link from the email.';

/** Reads a link as it is pasted: a mail program may have wrapped it, or escaped it inside its own. */
export const signInLinkSchema = z
  .string(NOT_A_LINK)
  .max(2000, NOT_A_LINK)
  .transform((pasted, context) => {
    const link = pasted.replace(/[\s\p{Cf}]/gu, '').replace(/%[2-7][\da-f]/gi, decodeURIComponent);
    const { data } = partsSchema.safeParse(PARTS.exec(link)?.groups);
    if (!data) context.addIssue(NOT_A_LINK);
    return data ?? z.NEVER;
  });
