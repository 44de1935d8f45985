import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioList } from '@/components/ui/form/RadioList';
import { SearchField } from '@/components/ui/form/SearchField';
import { IconBadge } from '@/components/ui/IconBadge';
import { Notice } from '@/components/ui/Notice';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Typography } from '@/components/ui/Typography';
import { getCurrency, searchCurrencies, type CurrencyCode } from '@/lib/kakeibo/currencies';

type Props = { selectedCode: CurrencyCode; onSelect: (code: CurrencyCode) => void };

export function CurrencyList({ selectedCode, onSelect }: Props) {
  const { t } = useTranslation();
  const [{ currencyCode: deviceCode }] = useLocales();
  const [searchText, setSearchText] = useState('');
  const getName = (code: CurrencyCode) => t(`currencies.${code}`);
  const options = searchCurrencies(searchText, { deviceCode, getName }).map((code) => ({
    value: code,
    label: getName(code),
    caption: code,
    leading: (
      <IconBadge>
        <Typography aria-hidden variant="label" allowFontScaling={false}>
          {getCurrency(code).symbol}
        </Typography>
      </IconBadge>
    ),
  }));

  return (
    <View style={sharedStyles.stack}>
      <SearchField label={t('currency.search')} value={searchText} onChangeText={setSearchText} />
      {options.length === 0 ? (
        <Notice message={t('currency.noMatches')} />
      ) : (
        <RadioList
          label={t('currency.title')}
          options={options}
          value={selectedCode}
          onChange={onSelect}
        />
      )}
    </View>
  );
}
