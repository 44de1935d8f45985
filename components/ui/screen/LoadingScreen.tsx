import { Skeleton } from '../Skeleton';
import { CloseButton } from './LeaveButton';
import { ScrollScreen } from './ScrollScreen';

type Props = { title: string };

/** A modal screen whose data has not been read yet. */
export function LoadingScreen({ title }: Props) {
  return (
    <ScrollScreen title={title} headerLeft={<CloseButton />}>
      <Skeleton />
    </ScrollScreen>
  );
}
