import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {OptionPicker} from '../../components/forms/OptionPicker';
import {NightSky} from '../../components/illustrations/NightSky';
import {Owl} from '../../components/illustrations/Owl';
import {commonMessages} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {SIZES, THEME_COLORS, ThemeOverrideContext} from '../../helpers/theme';
import {useWindowLayout} from '../../helpers/useWindowLayout';
import {closeGate} from '../../store/gate';
import {useStoreDispatch} from '../../store/hooks';
import {extendSession} from '../../store/thunks/session';
import {messages} from './messages';

const EXTENSION_OPTIONS_MIN = [5, 10, 15, 30];
const DEFAULT_EXTENSION_MIN = 10;

export const ExtensionPickerScreen = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const insets = useSafeAreaInsets();
  const {isShort, isPhoneLandscape} = useWindowLayout();
  const [extensionMin, setExtensionMin] = useState(DEFAULT_EXTENSION_MIN);
  const title = formatMessage(messages.title);

  return (
    <ThemeOverrideContext value="dark">
      <Screen>
        <View style={[StyleSheet.absoluteFill, styles.dimmed]}>
          <NightSky />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={{marginTop: insets.top}}
          contentContainerStyle={styles.content}>
          <View style={[styles.owlArea, styles.dimmed]}>
            {!isPhoneLandscape && (
              <Owl variant="asleep" size={isShort ? 108 : 148} />
            )}
          </View>
          <View style={[styles.sheet, {paddingBottom: insets.bottom + 16}]}>
            <AppText variant="heading" role="heading" isCentered>
              {title}
            </AppText>
            <OptionPicker
              label={title}
              options={EXTENSION_OPTIONS_MIN}
              getOptionLabel={count =>
                formatMessage(commonMessages.minutes, {count})
              }
              value={extensionMin}
              onChange={setExtensionMin}
            />
            <View
              style={[styles.actions, isPhoneLandscape && styles.actionRow]}>
              <Button
                label={formatMessage(messages.confirm)}
                onPress={() => dispatch(extendSession(extensionMin))}
              />
              <Button
                variant="text"
                label={formatMessage(commonMessages.cancel)}
                onPress={() => dispatch(closeGate())}
              />
            </View>
          </View>
        </ScrollView>
      </Screen>
    </ThemeOverrideContext>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center'},
  dimmed: {opacity: 0.4},
  owlArea: {flexGrow: 1, justifyContent: 'center'},
  sheet: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    gap: 16,
    padding: 24,
    borderTopLeftRadius: SIZES.tileRadius,
    borderTopRightRadius: SIZES.tileRadius,
    backgroundColor: THEME_COLORS.dark.surface,
  },
  actions: {gap: 4},
  actionRow: {flexDirection: 'row-reverse', justifyContent: 'space-between'},
});
