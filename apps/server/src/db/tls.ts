const UNTRUSTED = /SELF_SIGNED|UNABLE_TO_VERIFY_LEAF|UNABLE_TO_GET_ISSUER/;

/** To libpq, `sslrootcert=system` means the usual authorities. pg would look for a file of that name. */
export function withSystemAuthorities(url: string): string {
  return url.replace(/(?<=[?&])sslrootcert=system(?=&|$)/, 'sslmode=verify-full');
}

/** pg checks the certificate under `sslmode=require`, where psql doesn't, which surprises operators. */
export function certificateAdvice(error: unknown): string {
  return error instanceof Error && 'code' in error && UNTRUSTED.test(String(error.code))
    ? ' Its certificate is not from a public authority: add sslrootcert=FILE, with your host’s CA certificate.'
    : '';
}
