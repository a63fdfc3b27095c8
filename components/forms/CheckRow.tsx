import {Touchable} from '../Touchable';
import {Checkmark} from './Checkmark';
import {getRowLabel, type RowContent, RowLayout} from './RowLayout';

interface CheckRowProps extends RowContent {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export const CheckRow = ({
  role,
  isChecked,
  onPress,
  ...content
}: CheckRowProps) => (
  <Touchable
    role={role}
    aria-checked={isChecked}
    aria-label={getRowLabel(content)}
    onPress={onPress}>
    <RowLayout
      content={content}
      trailing={<Checkmark isChecked={isChecked} />}
    />
  </Touchable>
);
