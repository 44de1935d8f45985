import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { useColors } from '@/hooks/useColors';
import { CORNER_RADIUS } from '@/lib/theme/metrics';

import { Icon, type IconName } from '../Icon';
import { sharedStyles } from '../sharedStyles';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { HeaderButton } from './HeaderButton';

export type MenuItem = { icon: IconName; label: string; onPress: () => void };

type Props = { items: MenuItem[] };

export function HeaderMenu({ items }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem) {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      overlayAccessibilityLabel={t('common.dismiss')}
      anchorPosition="bottom"
      anchor={
        <HeaderButton
          icon="dots-vertical"
          label={t('common.more')}
          onPress={() => setIsOpen(true)}
        />
      }
      contentStyle={[styles.menu, { borderColor: colors.border }]}
    >
      <View role="menu" aria-label={t('common.more')}>
        {items.map((item) => (
          <Touchable
            key={item.label}
            role="menuitem"
            onPress={() => selectItem(item)}
            style={[sharedStyles.row, sharedStyles.rowPadding]}
          >
            <Icon name={item.icon} color="muted" />
            <Typography variant="label" style={sharedStyles.shrink}>
              {item.label}
            </Typography>
          </Touchable>
        ))}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { minWidth: 200, maxWidth: 288, borderRadius: CORNER_RADIUS, borderWidth: 1 },
});
