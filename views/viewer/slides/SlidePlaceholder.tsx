import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/icons/Icon';
import {FIXED_COLORS, THEME_COLORS} from '../../../helpers/theme';
import {layoutStyles} from '../layout';
import {messages} from '../messages';

const CIRCLE_SIZE = 112;
const STATUS_ICONS = {
  waitingForWifi: 'wifi',
  downloading: 'cloud-download',
  failed: 'file-exclamation',
} as const;

interface SlidePlaceholderProps {
  status: keyof typeof STATUS_ICONS;
  /** Replaces the icon. */
  indicator?: ReactNode;
}

export const SlidePlaceholder = ({
  status,
  indicator,
}: SlidePlaceholderProps) => {
  const {formatMessage} = useIntl();

  return (
    <View style={[styles.placeholder, layoutStyles.centered]}>
      {indicator ?? (
        <View style={[styles.circle, layoutStyles.centered]}>
          <Icon name={STATUS_ICONS[status]} size={52} />
        </View>
      )}
      <AppText variant="heading" role="heading" isCentered>
        {formatMessage(messages[status])}
      </AppText>
      <AppText color="onDarkSecondary" isCentered>
        {formatMessage(messages.swipeOn)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    gap: 12,
    paddingHorizontal: 24,
    backgroundColor: FIXED_COLORS.scrim,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    backgroundColor: THEME_COLORS.dark.surface,
  },
});
