import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../Icon';
import { RevealFieldContext } from '../screen/useScrollReveal';
import { sharedStyles } from '../sharedStyles';
import { Typography } from '../Typography';
import { useAnnouncement } from '../useAnnouncement';

export const SubmitCountContext = createContext(0);

type Props = { message: string | undefined; style?: StyleProp<ViewStyle> };

/** Announces `message` and scrolls it into view when it appears and at each submit. */
export function FieldError({ message, style }: Props) {
  const ref = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  const submitCount = use(SubmitCountContext);
  const revealError = useEffectEvent(() => revealField(ref.current));

  useAnnouncement(message, submitCount);
  useEffect(() => {
    if (message) revealError();
  }, [message, submitCount]);

  if (!message) return null;
  return (
    <View ref={ref} role="alert" collapsable={false} style={[sharedStyles.tightRow, style]}>
      <Icon name="alert-circle-outline" size={16} color="negative" />
      <Typography variant="caption" color="negative" style={sharedStyles.shrink}>
        {message}
      </Typography>
    </View>
  );
}
