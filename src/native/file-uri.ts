const SCHEME = 'file://';

/** The pickers escape their addresses, and react-native-fs takes off the scheme without unescaping them. */
export function toPath(uri: string): string {
  return decodeURIComponent(uri.slice(SCHEME.length));
}

export function toFileUri(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** With its dot, or empty. */
export function extensionOf(path: string): string {
  return /\.\w+$/.exec(path)?.[0] ?? '';
}
