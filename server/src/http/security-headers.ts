const CONTENT_POLICY = [
  "default-src 'self'",
  // React Native for the web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Picked files and fetched previews are shown from memory.
  "img-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "font-src 'self' data:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

/** The headers of every reply. A page may replace any of them with its own. */
export const securityHeaders = (publicUrl: string): Record<string, string> => ({
  'content-security-policy': CONTENT_POLICY,
  'x-content-type-options': 'nosniff',
  // Addresses carry tokens.
  'referrer-policy': 'no-referrer',
  ...(publicUrl.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
});
