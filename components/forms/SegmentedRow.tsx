import {type RowContent, RowLayout} from './RowLayout';
import {type ChoiceProps, SegmentedControl} from './SegmentedControl';

export const SegmentedRow = <Value extends string>({
  icon,
  title,
  ...choice
}: Pick<RowContent, 'icon' | 'title'> & ChoiceProps<Value>) => (
  <RowLayout content={{icon, title}}>
    <SegmentedControl label={title} {...choice} />
  </RowLayout>
);
