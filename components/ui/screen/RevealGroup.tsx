import { use, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RevealFieldContext } from './useScrollReveal';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Keeps all of `children` above the keyboard while a field among them has focus. */
export function RevealGroup({ style, children }: Props) {
  const ref = useRef<View>(null);
  const revealField = use(RevealFieldContext);

  return (
    <View ref={ref} collapsable={false} style={style}>
      <RevealFieldContext value={() => revealField(ref.current)}>{children}</RevealFieldContext>
    </View>
  );
}
