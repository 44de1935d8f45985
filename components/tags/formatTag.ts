import type { Tag } from '@/lib/kakeibo/tag';

const NO_BREAK_SPACE = '\u00a0';

export function formatTag({ emoji, name }: Tag): string {
  return emoji + NO_BREAK_SPACE + name;
}
