import {Touchable} from '../Touchable';
import {getRowLabel, type RowContent, RowLayout} from './RowLayout';
import {SwitchIndicator} from './SwitchIndicator';

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

export const SwitchRow = ({value, onChange, ...content}: SwitchRowProps) => (
  <Touchable
    role="switch"
    aria-checked={value}
    aria-label={getRowLabel(content)}
    onPress={() => onChange(!value)}>
    <RowLayout content={content} trailing={<SwitchIndicator isOn={value} />} />
  </Touchable>
);
