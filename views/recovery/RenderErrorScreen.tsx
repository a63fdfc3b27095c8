import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {ActionLayout, ButtonStack} from '../../components/ActionLayout';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {OwlMessage} from '../../components/OwlMessage';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useRoute} from '../../helpers/route';
import {ThemeOverrideContext} from '../../helpers/theme';
import {hasTopBar, isRootScreen} from '../../services/navigator';
import {useServices} from '../../services/services';
import {closeGate} from '../../store/gate';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAppSettings} from '../../store/settings';
import {openGate} from '../../store/thunks/gate';
import {messages} from './messages';

/** Replaces a screen that threw while rendering. A session keeps running beneath it. */
export const RenderErrorScreen = ({onRetry}: {onRetry: () => void}) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const dispatch = useStoreDispatch();
  const {name} = useRoute();
  const {onboarded} = useStoreSelector(selectAppSettings);
  const isViewer = name === 'Viewer';

  useEffect(
    () => (isViewer ? navigator.addBackListener(() => {}) : undefined),
    [navigator, isViewer],
  );

  return (
    <ThemeOverrideContext value={isViewer ? 'dark' : null}>
      <Screen
        title={
          hasTopBar(name) ? formatMessage(commonMessages.appName) : undefined
        }>
        <ScrollContent>
          <ActionLayout>
            <OwlMessage
              owl="curious"
              title={formatMessage(messages.renderErrorTitle)}
              body={formatMessage(messages.renderErrorBody)}
            />
            <ButtonStack>
              <Button
                label={formatMessage(commonMessages.retry)}
                onPress={onRetry}
              />
              {isRootScreen(name) && onboarded && (
                <Button
                  variant="text"
                  icon="lock"
                  label={formatMessage(commonMessages.parents)}
                  onPress={() =>
                    dispatch(
                      openGate({
                        type: isViewer ? 'exitViewer' : 'openParentArea',
                      }),
                    )
                  }
                />
              )}
              {!isRootScreen(name) && (
                <Button
                  variant="text"
                  label={formatMessage(commonMessages.close)}
                  onPress={() => dispatch(closeGate())}
                />
              )}
            </ButtonStack>
          </ActionLayout>
        </ScrollContent>
      </Screen>
    </ThemeOverrideContext>
  );
};
