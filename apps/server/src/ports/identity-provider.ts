/** The values that tie a provider's answer to the sign-in that asked for it. */
export interface FlowChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  email: string | null;
  /** Whether the provider runs the mailbox, and so knows who holds it today. */
  controlsMailbox: boolean;
  /** Kept only where the provider wants its grant revoked when the account is deleted. */
  refreshToken: string | null;
}

export interface IdentityProvider {
  authorizationUrl: (callbackUrl: URL, checks: FlowChecks) => Promise<URL>;
  /** `callbackUrl` carries the provider's answer in its query. */
  identify: (callbackUrl: URL, checks: FlowChecks) => Promise<Identity>;
  revoke: (refreshToken: string) => Promise<void>;
}
