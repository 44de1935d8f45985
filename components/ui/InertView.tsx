import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { isInert: boolean };

/** While `isInert`, its children are hidden from screen readers and take no touch or key focus. */
export function InertView({ isInert, style, ...viewProps }: Props) {
  // Only a browser reads `inert`, which removes the children from its tab order.
  const inertProps = { 'aria-hidden': isInert, inert: isInert };
  return (
    <View
      // Toggling these props on a flattened view would remount its native children.
      collapsable={false}
      style={[style, isInert && { pointerEvents: 'none' }]}
      {...inertProps}
      {...viewProps}
    />
  );
}
