import {useEffect} from 'react';
import {View} from 'react-native';
import {InactiveCover} from '../../components/InactiveCover';
import {Screen} from '../../components/Screen';
import {ThemeOverrideContext} from '../../helpers/theme';
import {useServices} from '../../services/services';
import {selectSession} from '../../store/checkpoint';
import {selectIsAppActive} from '../../store/device';
import {useStoreSelector} from '../../store/hooks';
import {layoutStyles} from './layout';
import {SessionContent} from './SessionContent';

const ignoreBackPress = () => {};

export const ViewerScreen = () => {
  const {navigator} = useServices();
  const isAppActive = useStoreSelector(selectIsAppActive);
  // Null from the gated exit until Home has replaced this screen.
  const session = useStoreSelector(selectSession);

  useEffect(() => navigator.addBackListener(ignoreBackPress), [navigator]);

  return (
    <ThemeOverrideContext value="dark">
      <Screen statusBar="hidden" background="black">
        <View style={layoutStyles.fill} aria-hidden={!isAppActive}>
          {session && <SessionContent session={session} />}
        </View>
        <InactiveCover />
      </Screen>
    </ThemeOverrideContext>
  );
};
