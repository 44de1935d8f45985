import type { SegmentPosition } from '@/components/ui/CardSegment';
import type { ImportCandidate } from '@/lib/kakeibo/csv/candidates';
import type { ImportPreview } from '@/lib/kakeibo/csv/preview';
import type { RowProblem } from '@/lib/kakeibo/csv/records';

type GroupName = 'rejected' | 'unchecked' | 'shortened' | 'ready';

type Row =
  { kind: 'problem'; problem: RowProblem } | { kind: 'candidate'; candidate: ImportCandidate };

export type PreviewItem = { key: string } & (
  { kind: 'header'; groupName: GroupName; rowCount: number } | (Row & SegmentPosition)
);

function buildGroup(groupName: GroupName, rows: Row[]): PreviewItem[] {
  if (rows.length === 0) return [];
  const header: PreviewItem = { kind: 'header', key: groupName, groupName, rowCount: rows.length };
  return [
    header,
    ...rows.map((row, index) => ({
      key: `${groupName}:${index}`,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
      ...row,
    })),
  ];
}

function getGroupName(candidate: ImportCandidate): GroupName {
  if (candidate.exclusionReason) return 'unchecked';
  return candidate.isNoteShortened || candidate.hasShortenedTag ? 'shortened' : 'ready';
}

/** Groups the file's rows so that those needing attention come first. */
export function buildPreviewItems({ problems, candidates }: ImportPreview): PreviewItem[] {
  function buildCandidateGroup(groupName: GroupName): PreviewItem[] {
    const members = candidates.filter((candidate) => getGroupName(candidate) === groupName);
    return buildGroup(
      groupName,
      members.map((candidate) => ({ kind: 'candidate', candidate })),
    );
  }

  return [
    ...buildGroup(
      'rejected',
      problems.map((problem) => ({ kind: 'problem', problem })),
    ),
    ...buildCandidateGroup('unchecked'),
    ...buildCandidateGroup('shortened'),
    ...buildCandidateGroup('ready'),
  ];
}
