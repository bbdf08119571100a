import type { SignedDataVerifier } from '@apple/app-store-server-library';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { NotFromStore } from '../../ports/purchase-verifier';
import { StoreError } from './store-request';

/** Apple Root CA - G3, which expires in April 2039. */
export const APPLE_ROOT = `-----BEGIN CERTIFICATE-----
MIICQzCCAcmgAwIBAgIILcX8iNLFS5UwCgYIKoZIzj0EAwMwZzEbMBkGA1UEAwwS
QXBwbGUgUm9vdCBDQSAtIEczMSYwJAYDVQQLDB1BcHBsZSBDZXJ0aWZpY2F0aW9u
IEF1dGhvcml0eTETMBEGA1UECgwKQXBwbGUgSW5jLjELMAkGA1UEBhMCVVMwHhcN
MTQwNDMwMTgxOTA2WhcNMzkwNDMwMTgxOTA2WjBnMRswGQYDVQQDDBJBcHBsZSBS
b290IENBIC0gRzMxJjAkBgNVBAsMHUFwcGxlIENlcnRpZmljYXRpb24gQXV0aG9y
aXR5MRMwEQYDVQQKDApBcHBsZSBJbmMuMQswCQYDVQQGEwJVUzB2MBAGByqGSM49
AgEGBSuBBAAiA2IABJjpLz1AcqTtkyJygRMc3RCV8cWjTnHcFBbZDuWmBSp3ZHtf
TjjTuxxEtX/1H7YyYl3J6YRbTzBPEVoA/VhYDKX1DyxNB0cTddqXl5dvMVztK517
IDvYuVTZXpmkOlEKMaNCMEAwHQYDVR0OBBYEFLuw3qFYM4iapIqZ3r6966/ayySr
MA8GA1UdEwEB/wQFMAMBAf8wDgYDVR0PAQH/BAQDAgEGMAoGCCqGSM49BAMDA2gA
MGUCMQCD6cHEFl4aXTQY2e3v9GwOAEZLuN+yRhHFD/3meoyhpmvOwgPUnPWTxnS4
at+qIxUCMG1mihDK1A3UT82NQz60imOlM27jbdoXt2QfyFMm+YhidDkLF1vLUagM
6BgD56KyKA==
-----END CERTIFICATE-----`;

/** Reads a signed payload without checking its signature. */
export function payloadOf(signed: unknown): unknown {
  try {
    return jwt.decode(String(signed), { json: true });
  } catch {
    return null;
  }
}

const originSchema = z.object({ environment: z.string(), appAppleId: z.number().default(0) });
const claimedOriginSchema = z.union([
  originSchema,
  z.object({ data: originSchema }).transform(({ data }) => data),
  z.object({ summary: originSchema }).transform(({ summary }) => summary),
  z.object({ appData: originSchema }).transform(({ appData }) => appData),
]);

export function appleSignatures(root: string, bundleId: string) {
  return async function verified<Payload>(
    signed: string,
    decode: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    // It takes 28 MB, which a process that never sees a purchase is spared.
    const apple = await import('@apple/app-store-server-library');
    try {
      // The bundle id already names one app, so the operator isn't asked for its number too.
      const { environment, appAppleId } = claimedOriginSchema.parse(payloadOf(signed));
      // Never another environment: in Xcode's, the library checks no signature.
      const real =
        environment === 'Sandbox' ? apple.Environment.SANDBOX : apple.Environment.PRODUCTION;
      // Online checks would refuse a restored purchase whose certificate has since expired.
      return await decode(
        new apple.SignedDataVerifier([Buffer.from(root)], false, real, bundleId, appAppleId),
      );
    } catch (cause) {
      const status = cause instanceof apple.VerificationException && cause.status;
      if (status === apple.VerificationStatus.INVALID_APP_IDENTIFIER)
        throw new StoreError('otherBundleId');
      throw new NotFromStore('Apple did not sign this.', { cause });
    }
  };
}
