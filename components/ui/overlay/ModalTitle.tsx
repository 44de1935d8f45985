import type { Ref } from 'react';
import { View } from 'react-native';

import { Typography } from '../Typography';

type Props = { ref?: Ref<View>; children: string };

/** A heading that can take focus when its dialog or sheet opens. */
export function ModalTitle({ ref, children }: Props) {
  return (
    <View ref={ref} accessible tabIndex={-1}>
      <Typography role="heading" variant="title">
        {children}
      </Typography>
    </View>
  );
}
