import type { Verdict } from '@/lib/model/verdict';

/**
 * `permission` is as the phone's settings name it. The check stays runnable, so that it can ask
 * again, or end as "permission denied".
 */
export function withRefusal(permission: string, verdict: Verdict): Verdict {
  const refusal = {
    name: `${permission} access`,
    title: `${permission} access was refused`,
    remedy: 'Allow it in this app’s settings.',
    destination: 'appSettings',
  } as const;
  if (verdict.kind === 'ready') return { ...verdict, reason: `${refusal.title}.`, refusal };
  return verdict.kind === 'could_not_tell' ? { ...verdict, refusal } : verdict;
}
