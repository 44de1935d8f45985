import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { CategoryIcon } from '@/components/entry/CategoryIcon';
import { useDescribeEntry } from '@/components/entry/useDescribeEntry';
import { formatTag } from '@/components/tags/formatTag';
import { IconBadge } from '@/components/ui/IconBadge';
import { sharedStyles } from '@/components/ui/sharedStyles';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { joinFacts } from '@/lib/i18n/facts';
import type { Entry } from '@/lib/kakeibo/entry';
import type { Tag } from '@/lib/kakeibo/tag';

type Props = AccessibilityProps & {
  entry: Entry;
  allTags: Tag[];
  dateText?: string;
  onPress: () => void;
};

export function EntryRow({ entry, allTags, dateText, ...touchableProps }: Props) {
  const describeEntry = useDescribeEntry();
  const { title, categoryName, amountText } = describeEntry(entry);
  const tagNames = allTags.filter((tag) => entry.tagIds.includes(tag.id)).map(formatTag);
  const caption = joinFacts(dateText, entry.note !== '' && categoryName, ...tagNames);

  return (
    <Touchable
      testID="entry-row"
      style={[sharedStyles.row, sharedStyles.rowPadding]}
      {...touchableProps}
    >
      <IconBadge>
        <CategoryIcon category={entry.category} />
      </IconBadge>
      <View style={[sharedStyles.fill, sharedStyles.spreadRow]}>
        <View style={styles.description}>
          <Typography variant="heading" numberOfLines={2}>
            {title}
          </Typography>
          {caption !== '' && (
            <Typography variant="caption" numberOfLines={2}>
              {caption}
            </Typography>
          )}
        </View>
        <Typography
          variant="heading"
          color={entry.type === 'income' ? 'positive' : 'text'}
          isNumeric
        >
          {amountText}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // An amount that would leave the description less than this width moves below it.
  description: { flexBasis: 110, flexGrow: 1, gap: 2 },
});
