import {useIntl} from 'react-intl';
import {LinkRow} from '../../components/forms/LinkRow';
import {RowLayout} from '../../components/forms/RowLayout';
import {SegmentedRow} from '../../components/forms/SegmentedRow';
import {SettingsGroup} from '../../components/forms/SettingsGroup';
import {commonMessages} from '../../components/messages';
import {CLOUD_DOWNLOAD_SETTINGS} from '../../domain/settings';
import {useServices} from '../../services/services';
import {selectExcludedAssets} from '../../store/exclusions';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectAppSettings, updateSettings} from '../../store/settings';
import {messages as excludedAssetsMessages} from '../excluded-assets/messages';
import {messages} from './messages';

const CLOUD_OPTION_LABELS = {off: commonMessages.off, wifi: messages.wifiOnly};

/** The media settings that apply to every profile. */
export const SharedMediaSettings = () => {
  const {formatMessage, formatNumber} = useIntl();
  const {mediaLibrary, navigator} = useServices();
  const dispatch = useStoreDispatch();
  const {cloudDownload} = useStoreSelector(selectAppSettings);
  const excludedCount = useStoreSelector(selectExcludedAssets).length;
  const {supportsCloudAssets} = mediaLibrary;

  return (
    <SettingsGroup
      title={formatMessage(messages.allProfiles)}
      footnote={
        supportsCloudAssets
          ? formatMessage(messages[`${cloudDownload}Footnote`])
          : undefined
      }>
      <LinkRow
        icon="eye-invisible"
        title={formatMessage(excludedAssetsMessages.title)}
        valueText={formatNumber(excludedCount)}
        onPress={() => navigator.pushScreen('ExcludedAssets', {})}
      />
      {supportsCloudAssets ? (
        <SegmentedRow
          icon="cloud-download"
          title={formatMessage(messages.cloudDownload)}
          options={CLOUD_DOWNLOAD_SETTINGS}
          getOptionLabel={option => formatMessage(CLOUD_OPTION_LABELS[option])}
          value={cloudDownload}
          onChange={option => dispatch(updateSettings({cloudDownload: option}))}
        />
      ) : (
        <RowLayout
          content={{
            icon: 'cloud',
            title: formatMessage(messages.localOnlyTitle),
            description: formatMessage(messages.localOnlyBody),
          }}
        />
      )}
    </SettingsGroup>
  );
};
