import type { Tag } from '@/lib/kakeibo/tag';

export function formatTag({ emoji, name }: Tag): string {
  return `${emoji} ${name}`;
}
