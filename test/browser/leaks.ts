export function isLocal({ hostname }: URL): boolean {
  return hostname === 'localhost' || hostname === '127.0.0.1';
}

/** Degrees to four places or more, or any number that is labelled as a latitude or longitude. */
export function holdsCoordinate(text: string): boolean {
  return /(?<![\d.])\d{1,3}\.\d{4,}|\b(lat|latitude|lon|longitude)\W{1,4}\d/i.test(text);
}
