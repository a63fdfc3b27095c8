import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/icons/Icon';
import {FIXED_COLORS, SIZES, THEME_COLORS} from '../../../helpers/theme';
import {useServices} from '../../../services/services';
import {CORNER_SIZE, layoutStyles} from '../layout';
import {messages} from '../messages';

const MARKER_SIZE = 72;

interface FirstUseHintProps {
  holdSeconds: number;
  onDismiss: () => void;
}

export const FirstUseHint = ({holdSeconds, onDismiss}: FirstUseHintProps) => {
  const {formatMessage} = useIntl();
  const {kioskMode} = useServices();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop, padding]}>
      <View style={[styles.marker, layoutStyles.centered]}>
        <Icon name="lock" color="white" size={32} />
      </View>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.card}>
          <AppText variant="heading" role="heading">
            {formatMessage(messages.hintTitle)}
          </AppText>
          <AppText color="onDarkSecondary">
            {formatMessage(messages.hintBody, {count: holdSeconds})}
          </AppText>
          <View style={styles.kioskRow}>
            <Icon name="safety" />
            <AppText
              variant="caption"
              color="textSecondary"
              style={layoutStyles.fill}>
              {formatMessage(messages.hintKiosk, {type: kioskMode.type})}
            </AppText>
          </View>
          <Button
            label={formatMessage(messages.hintDismiss)}
            onPress={onDismiss}
          />
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: {backgroundColor: FIXED_COLORS.scrim},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: (CORNER_SIZE - MARKER_SIZE) / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: FIXED_COLORS.highlight,
    backgroundColor: FIXED_COLORS.scrim,
  },
  card: {
    maxWidth: 440,
    gap: 8,
    marginHorizontal: SIZES.screenMargin,
    marginBottom: SIZES.screenMargin,
    padding: 20,
    borderRadius: SIZES.cardRadius,
    borderTopLeftRadius: 4,
    backgroundColor: THEME_COLORS.dark.surface,
  },
  kioskRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 4,
    marginBottom: 8,
  },
});
