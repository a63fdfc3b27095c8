import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorToken, SIZES, useColors} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';

const TONE_COLORS = {
  info: 'surface',
  warning: 'warningContainer',
  success: 'successContainer',
} satisfies Record<string, ColorToken>;

export type NoticeTone = keyof typeof TONE_COLORS;

interface NoticeProps extends PropsWithChildren {
  tone: NoticeTone;
  icon: IconName;
  title: string;
  body?: string;
}

export const Notice = ({tone, icon, title, body, children}: NoticeProps) => {
  const backgroundColor = useColors()[TONE_COLORS[tone]];

  return (
    <View style={[styles.notice, {backgroundColor}]}>
      <View style={styles.row} accessible>
        <Icon name={icon} color="textPrimary" size={24} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">{title}</AppText>
          {body && (
            <AppText variant="caption" color="textSecondary">
              {body}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: SIZES.cardRadius,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 16},
  texts: {flex: 1},
});
