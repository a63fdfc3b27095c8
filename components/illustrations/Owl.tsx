import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

export type OwlVariant = 'awake' | 'curious' | 'asleep';

const COLORS = {
  body: '#6655E0',
  wing: '#4B3CB8',
  belly: '#8C7FF0',
  face: '#FFF6E6',
  amber: '#FFB43A',
  beak: '#FF8A3D',
  pupil: '#1B1730',
  white: '#FFFFFF',
  sky: '#A9DDF5',
  hill: '#2FA87F',
};

const OpenEye = ({x, y}: {x: number; y: number}) => (
  <>
    <Circle cx={x} cy={y} r={21} fill={COLORS.amber} />
    <Circle cx={x} cy={y} r={15} fill={COLORS.pupil} />
    <Circle cx={x + 5} cy={y - 6} r={5} fill={COLORS.white} />
  </>
);

const EYES = {
  awake: (
    <>
      <OpenEye x={70} y={88} />
      <OpenEye x={130} y={88} />
    </>
  ),
  curious: (
    <>
      <OpenEye x={73} y={83} />
      <OpenEye x={137} y={83} />
    </>
  ),
  asleep: (
    <Path
      d="M51 88q17 17 34 0M115 88q17 17 34 0"
      fill="none"
      stroke={COLORS.pupil}
      strokeWidth={6}
      strokeLinecap="round"
    />
  ),
};

const WingsWithPhoto = () => (
  <>
    <G transform="rotate(-5 100 158)">
      <Rect x={60} y={128} width={80} height={60} rx={8} fill={COLORS.white} />
      <Rect x={66} y={134} width={68} height={48} rx={4} fill={COLORS.sky} />
      <Circle cx={119} cy={147} r={6} fill={COLORS.amber} />
      <Path
        d="M66 174l20-22 16 17 10-9 22 18a4 4 0 0 1-4 4H70a4 4 0 0 1-4-4z"
        fill={COLORS.hill}
      />
    </G>
    <Path
      d="M24 128c20 2 40 18 46 36-18 10-44 0-46-36zM176 128c-20 0-40 14-46 30 18 12 44 6 46-30z"
      fill={COLORS.wing}
    />
  </>
);

const FoldedWings = () => (
  <>
    <Ellipse cx={100} cy={160} rx={42} ry={30} fill={COLORS.belly} />
    <Path
      d="M73 151q9 11 18 0q9 11 18 0q9 11 18 0M82 167q9 11 18 0q9 11 18 0"
      fill="none"
      stroke={COLORS.face}
      strokeWidth={3.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Path
      d="M24 118c18 8 28 32 24 58-16-12-25-32-24-58zM176 118c-18 8-28 32-24 58 16-12 25-32 24-58z"
      fill={COLORS.wing}
    />
  </>
);

export const Owl = ({variant, size}: {variant: OwlVariant; size: number}) => (
  <View aria-hidden>
    <Svg width={size} height={size * 1.05} viewBox="0 0 200 210">
      <Rect x={66} y={188} width={26} height={16} rx={8} fill={COLORS.amber} />
      <Rect x={108} y={188} width={26} height={16} rx={8} fill={COLORS.amber} />
      <Path
        d="M27 20c0-6 6-8 11-5 10 7 20 11 30 13a110 110 0 0 1 64 0c10-2 20-6 30-13 5-3 11-1 11 5 0 12-2 24-6 34 6 11 9 23 9 36v34c0 44-32 72-76 72s-76-28-76-72V90c0-13 3-25 9-36-4-10-6-22-6-34z"
        fill={COLORS.body}
      />
      <Circle cx={68} cy={88} r={35} fill={COLORS.face} />
      <Circle cx={132} cy={88} r={35} fill={COLORS.face} />
      {EYES[variant]}
      <Path d="M90 106q10-8 20 0-3 13-10 18-7-5-10-18z" fill={COLORS.beak} />
      {variant === 'awake' ? <WingsWithPhoto /> : <FoldedWings />}
    </Svg>
  </View>
);
