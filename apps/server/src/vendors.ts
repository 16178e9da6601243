export const VENDOR_NAMES = ['apple', 'google'] as const;
export type Vendor = (typeof VENDOR_NAMES)[number];

/**
 * Where Apple and Google are, and so whose signatures are believed. These are deliberately not
 * settings: only code that builds its own server (tests and the demo) can point them elsewhere.
 */
export interface Vendors {
  appleId: string;
  appStoreApi: { Production: string; Sandbox: string };
  /** Whether Apple is asked if a certificate has been revoked. */
  appleRevocationChecks: boolean;
  googleAuthorize: string;
  googleKeys: string;
  googleToken: string;
  googlePlayApi: string;
}

export const REAL_VENDORS: Vendors = {
  appleId: 'https://appleid.apple.com',
  appStoreApi: {
    Production: 'https://api.storekit.apple.com',
    Sandbox: 'https://api.storekit-sandbox.apple.com',
  },
  appleRevocationChecks: true,
  googleAuthorize: 'https://accounts.google.com/o/oauth2/v2/auth',
  googleKeys: 'https://www.googleapis.com/oauth2/v3/certs',
  googleToken: 'https://oauth2.googleapis.com/token',
  googlePlayApi: 'https://androidpublisher.googleapis.com',
};

/** `OFFLINE=1` turns off everything that would call the real Apple or Google. */
export function canReach(vendors: Vendors, offline: boolean): boolean {
  return !offline || vendors !== REAL_VENDORS;
}
