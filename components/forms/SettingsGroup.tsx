import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createThemedStyles, SIZES, useThemedStyles} from '../../helpers/theme';
import {AppText} from '../AppText';
import {GroupTitle} from './GroupTitle';

interface SettingsGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

export const SettingsGroup = ({
  title,
  footnote,
  children,
}: SettingsGroupProps) => {
  const styles = useThemedStyles(themedStyles);

  return (
    <View>
      {title && <GroupTitle text={title} />}
      <View style={styles.card}>{children}</View>
      {footnote && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  // The card's colour shows through the gaps between rows as their separators.
  card: {
    gap: 1,
    borderRadius: SIZES.cardRadius,
    overflow: 'hidden',
    backgroundColor: colors.separator,
  },
  footnote: {paddingHorizontal: 4, paddingTop: 8},
}));
