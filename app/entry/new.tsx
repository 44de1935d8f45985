import { EntryEditor } from '@/components/entry/EntryEditor';
import { useDateParam } from '@/hooks/useRouteParams';

export default function NewEntryRoute() {
  return <EntryEditor initialDate={useDateParam()} />;
}
