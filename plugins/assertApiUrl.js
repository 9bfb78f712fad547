/** Throws unless `EXPO_PUBLIC_API_URL` is a URL with one of `schemes`, such as `['https']`. */
module.exports = function assertApiUrl(schemes) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (URL.canParse(apiUrl) && schemes.some((scheme) => apiUrl.startsWith(`${scheme}://`))) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's ${schemes.join(' or ')} URL, got "${apiUrl}". See docs/stores.md.`,
  );
};
