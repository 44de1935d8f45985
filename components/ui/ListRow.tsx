import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { ColorRole } from '@/lib/theme/colors';

import { sharedStyles } from './sharedStyles';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = AccessibilityProps & {
  title: string;
  titleColor?: ColorRole;
  body?: string;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export function ListRow({
  title,
  titleColor,
  body,
  caption,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: Props) {
  const style = [sharedStyles.row, sharedStyles.rowPadding, styles.row];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="heading" color={titleColor}>
          {title}
        </Typography>
        {body ? <Typography>{body}</Typography> : null}
        {caption ? <Typography variant="caption">{caption}</Typography> : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
  text: { flex: 1, gap: 2 },
});
