import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {FIXED_COLORS} from '../../helpers/theme';
import {useServices} from '../../services/services';
import {useStoreSelector} from '../../store/hooks';
import {selectIsPlusActive} from '../../store/selectors';
import {AppText} from '../AppText';
import {type RowContent, RowLayout} from '../forms/RowLayout';
import {Icon} from '../icons/Icon';
import {commonMessages} from '../messages';
import {Touchable} from '../Touchable';

interface PlusLockProps {
  children: ReactElement<RowContent>;
  /** The value that applies without Plus. It replaces the row's description. */
  basicValueText?: string;
}

/** Without Plus, shows its row's texts read-only, with a badge that leads to the Plus screen. */
export const PlusLock = ({children: row, basicValueText}: PlusLockProps) => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const isPlusActive = useStoreSelector(selectIsPlusActive);

  if (isPlusActive) {
    return row;
  }
  const {icon, leading, title, description} = row.props;
  const badge = (
    <View style={styles.badge}>
      <Icon name="lock" color="onPlusBadge" size={13} />
      <AppText variant="badge" color="onPlusBadge">
        {formatMessage(commonMessages.plus)}
      </AppText>
    </View>
  );

  return (
    <Touchable
      aria-label={`${title}, ${formatMessage(commonMessages.needsPlus)}`}
      onPress={() => navigator.pushScreen('Plus', {})}>
      <RowLayout
        content={{
          icon,
          leading,
          title,
          description: basicValueText ?? description,
        }}
        trailing={badge}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 24,
    backgroundColor: FIXED_COLORS.plusBadge,
  },
});
