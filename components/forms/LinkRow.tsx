import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {getRowLabel, type RowContent, RowLayout} from './RowLayout';

export const LinkRow = ({
  onPress,
  ...content
}: RowContent & {onPress: () => void}) => (
  <Touchable aria-label={getRowLabel(content)} onPress={onPress}>
    <RowLayout
      content={content}
      trailing={<Icon name="right" color="textSecondary" size={14} />}
    />
  </Touchable>
);
