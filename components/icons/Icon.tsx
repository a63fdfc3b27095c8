import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import {type ColorToken, useColors} from '../../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the surrounding control carries the label. */
export const Icon = ({name, color = 'accent', size = 22}: IconProps) => {
  const colors = useColors();

  return (
    <IconOutline
      name={name}
      color={colors[color]}
      size={size}
      allowFontScaling={false}
      aria-hidden
    />
  );
};
