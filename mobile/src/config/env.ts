/** Returns `value` without trailing slashes. Throws unless it is an HTTP(S) URL. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !/^https?:\/\/[^\s/]+\S*$/.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be set at build time to the server's URL, such as https://api.example.com, received ${JSON.stringify(value)}`,
    );
  }
  return value.replace(/\/+$/, '');
}

export function getApiUrl(): string {
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
}
