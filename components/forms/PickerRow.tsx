import {OptionPicker} from './OptionPicker';
import {type RowContent, RowLayout} from './RowLayout';
import type {ChoiceProps} from './SegmentedControl';

export const PickerRow = ({
  icon,
  title,
  ...choice
}: Pick<RowContent, 'icon' | 'title'> & ChoiceProps<number>) => (
  <RowLayout content={{icon, title}}>
    <OptionPicker label={title} {...choice} />
  </RowLayout>
);
