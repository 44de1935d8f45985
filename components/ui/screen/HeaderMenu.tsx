import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, type MenuItem } from '../overlay/Menu';
import { HeaderButton } from './HeaderButton';

type Props = { items: MenuItem[] };

export function HeaderMenu({ items }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <HeaderButton icon="dots-vertical" label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && <Menu label={t('common.more')} items={items} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
