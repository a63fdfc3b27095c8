import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useThemedStyles} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../icons/Icon';

/** What every kind of row shows. */
export interface RowContent {
  icon?: IconName;
  /** An avatar or a cover, in place of `icon`. */
  leading?: ReactNode;
  title: string;
  description?: string;
  valueText?: string;
}

export const getRowLabel = ({
  title,
  valueText,
  description,
}: RowContent): string =>
  [title, valueText, description].filter(Boolean).join(', ');

interface RowLayoutProps extends PropsWithChildren {
  content: RowContent;
  trailing?: ReactNode;
}

/** `children` is a full-width control below the texts. */
export const RowLayout = ({content, trailing, children}: RowLayoutProps) => {
  const styles = useThemedStyles(themedStyles);
  const {icon, leading, title, description, valueText} = content;

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        {icon ? <Icon name={icon} /> : leading}
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText style={styles.wrappingText}>{title}</AppText>
            {valueText && (
              <AppText
                variant="label"
                color="textSecondary"
                numberOfLines={2}
                style={styles.wrappingText}>
                {valueText}
              </AppText>
            )}
          </View>
          {description && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children && <View style={styles.control}>{children}</View>}
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  row: {backgroundColor: colors.surface},
  line: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrappingText: {maxWidth: '100%'},
  control: {paddingHorizontal: 12, paddingBottom: 12},
}));
