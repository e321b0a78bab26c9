import { rewriteShareUrl } from '@/domain/shareLink';

export function redirectSystemPath({ path }: { path: string }): string {
  return rewriteShareUrl(path);
}
