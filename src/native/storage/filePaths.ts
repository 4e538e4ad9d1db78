const FILE_URI_PREFIX = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return FILE_URI_PREFIX + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length));
}

export function getParentPath(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}
