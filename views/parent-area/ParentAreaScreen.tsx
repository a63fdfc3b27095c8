import {useIntl} from 'react-intl';
import {LinkRow} from '../../components/forms/LinkRow';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {commonMessages} from '../../components/messages';
import {PlusLock} from '../../components/plus/PlusLock';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../services/services';
import {messages as selectionMessages} from '../asset-selection/messages';
import {messages} from './messages';
import {PlusCard} from './PlusCard';
import {useHubGroups} from './useHubGroups';

export const ParentAreaScreen = () => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const groups = useHubGroups();

  return (
    <Screen title={formatMessage(commonMessages.parents)}>
      <ScrollContent>
        <PlusCard />
        <SettingsGroup>
          <PlusLock>
            <LinkRow
              icon="check-square"
              title={formatMessage(selectionMessages.title)}
              description={formatMessage(messages.selectionDescription)}
              onPress={() => navigator.pushScreen('AssetSelection', {})}
            />
          </PlusLock>
        </SettingsGroup>
        {groups.map(({title, rows}) => (
          <SettingsGroup key={title} title={title}>
            {rows.map(({screen, ...content}) => (
              <LinkRow
                key={screen}
                {...content}
                onPress={() => navigator.pushScreen(screen, {})}
              />
            ))}
          </SettingsGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
};
