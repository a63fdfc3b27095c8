import Svg, {Path} from 'react-native-svg';
import {type ColorToken, useColors} from '../../helpers/theme';

interface PlayGlyphProps {
  size: number;
  color?: ColorToken;
}

/** A rounded triangle, offset so that it looks centred in a circle. */
export const PlayGlyph = ({size, color = 'white'}: PlayGlyphProps) => {
  const fill = useColors()[color];

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M8 5v14l11-7z"
        fill={fill}
        stroke={fill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
};
