import Svg, {Circle, Path} from 'react-native-svg';
import {useColors} from '../../helpers/theme';

export const Checkmark = ({isChecked}: {isChecked: boolean}) => {
  const colors = useColors();

  return (
    <Svg width={28} height={28} viewBox="0 0 28 28">
      <Circle
        cx={14}
        cy={14}
        r={13}
        fill={isChecked ? colors.accent : colors.surface}
        stroke={isChecked ? colors.accent : colors.outline}
        strokeWidth={2}
      />
      {isChecked && (
        <Path
          d="M8.5 14.5l4 4 7-8.5"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
};
