import {type PropsWithChildren, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useRoute} from '../helpers/route';
import {type ColorToken, useColors, useThemeName} from '../helpers/theme';
import {isModalScreen, type ScreenOptions} from '../services/navigator';
import {useServices} from '../services/services';
import {commonMessages} from './messages';
import {WriteFailureNotice} from './WriteFailureNotice';

interface ScreenProps extends PropsWithChildren {
  /** The title of the native top bar, for a screen that has one. */
  title?: string;
  statusBar?: ScreenOptions['statusBar'];
  background?: ColorToken;
}

/** The root of every screen. Keeps the native bars in step with theme and language. */
export const Screen = ({
  title,
  statusBar,
  background = 'background',
  children,
}: ScreenProps) => {
  const {navigator} = useServices();
  const {formatMessage} = useIntl();
  const route = useRoute();
  const backgroundColor = useColors()[background];
  const isTopEdgeDark = useThemeName() === 'dark' || title !== undefined;

  useEffect(() => {
    const type = isModalScreen(route.name) ? 'close' : 'back';
    const label = formatMessage(commonMessages[type]);
    navigator.setScreenOptions(route.id, {
      backgroundColor,
      statusBar: statusBar ?? (isTopEdgeDark ? 'light' : 'dark'),
      topBar: title === undefined ? null : {title, button: {type, label}},
    });
  }, [
    navigator,
    formatMessage,
    route.id,
    route.name,
    backgroundColor,
    statusBar,
    isTopEdgeDark,
    title,
  ]);

  return (
    <View
      style={[styles.screen, {backgroundColor}]}
      testID={`screen-${route.name}`}>
      {title !== undefined && <WriteFailureNotice />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});
