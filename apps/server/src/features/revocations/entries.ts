import { z } from 'zod';
import { REVOCATION_KINDS, type Revocation } from '../../db/tables/revocations';
import { digest, type Keys } from '../../http/keys';

const ENTRY = /^(?<kind>[a-z-]+)\.(?<subject>[0-9a-f]{32})(\.(?<expiresAt>\d{1,15}))?$/;

const entrySchema = z.object({
  kind: z.enum(REVOCATION_KINDS),
  subject: z.string(),
  expiresAt: z.coerce.number().nullable().default(null),
});

/** A revocation as it is kept outside the database: `kind.subject`, and `.expiry` if it has one. */
export function toEntry({ kind, subject, expiresAt }: Revocation): string {
  return expiresAt === null ? `${kind}.${subject}` : `${kind}.${subject}.${expiresAt}`;
}

/** Skips what is no entry, such as a backup tool's own file. */
export function fromEntries(entries: string[]): Revocation[] {
  return entries.flatMap((entry) => entrySchema.safeParse(ENTRY.exec(entry)?.groups).data ?? []);
}

const signatureOf = (keys: Keys, entry: string) => digest(keys, 'revocation', entry);

/** Signed, so that a device can hand it back but cannot make one up. */
export function toReceipt(keys: Keys, revocation: Revocation): string {
  const entry = toEntry(revocation);
  return `${entry}:${signatureOf(keys, entry)}`;
}

/** Skips what this server didn't sign, such as a receipt from before its secret was changed. */
export function fromReceipts(keys: Keys, receipts: string[]): Revocation[] {
  return fromEntries(
    receipts.flatMap((receipt) => {
      const [entry = '', signature = ''] = receipt.split(':');
      // Digests of both, so that the time that comparing takes gives nothing away.
      return digest(keys, signature) === digest(keys, signatureOf(keys, entry)) ? entry : [];
    }),
  );
}
