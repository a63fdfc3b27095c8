import {useIntl} from 'react-intl';
import {CheckRow} from '../../components/forms/CheckRow';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {LANGUAGE_SETTINGS} from '../../domain/settings';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAppSettings, updateSettings} from '../../store/settings';
import {messages} from './messages';

export const LanguageScreen = () => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const selectedLanguage = useStoreSelector(selectAppSettings).language;

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        <SettingsGroup footnote={formatMessage(messages.systemFootnote)}>
          {LANGUAGE_SETTINGS.map(language => (
            <CheckRow
              key={language}
              role="radio"
              title={formatMessage(messages[language])}
              isChecked={language === selectedLanguage}
              onPress={() => dispatch(updateSettings({language}))}
            />
          ))}
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
};
