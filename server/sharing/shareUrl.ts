export const SHARE_PATH = '/s';

export function getShareUrl(publicUrl: string, token: string): string {
  return `${publicUrl}${SHARE_PATH}/${token}`;
}
