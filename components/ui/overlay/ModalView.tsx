import { View, type ViewProps } from 'react-native';

type Props = Pick<ViewProps, 'style' | 'children'> & { title: string; onDismiss?: () => void };

/** The container that screen readers treat as a dialog. Flattening it would drop that role. */
export function ModalView({ title, onDismiss, ...viewProps }: Props) {
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      {...viewProps}
    />
  );
}
