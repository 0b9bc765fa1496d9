import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { HEAD, SCENE_SIZE } from '@/src/modules/spirometry/incentive/scene-layout';
import { illustrationColors as palette } from '@/src/shared/theme/illustration-colors';

const CLOUD_PATH = 'M12 30a12 12 0 0 1 2-24a17 17 0 0 1 31 1a12 12 0 1 1 5 23Z';
const SUN_RAY_ANGLES_DEG = [0, 30, 60, 90, 120, 150];
const PETAL_ANGLES_DEG = [0, 45, 90, 135];
const FEATURE_STROKE = {
  stroke: palette.feature,
  strokeWidth: 2.6,
  strokeLinecap: 'round',
  fill: 'none',
} as const;

export const RAINBOW_RADIUS = 160;
const RAINBOW_BAND_WIDTH = 13;

export function Sky({ width }: { width: number }): ReactElement {
  return (
    <Svg width={width} height={width / 2} viewBox="0 0 320 160">
      <G transform="translate(268 50)">
        {SUN_RAY_ANGLES_DEG.map((angleDeg) => (
          <Path
            key={angleDeg}
            d="M0 -36v7M0 29v7"
            transform={`rotate(${angleDeg})`}
            stroke={palette.sun}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        <Circle r={22} fill={palette.sun} />
      </G>
      <G fill={palette.cloud} opacity={0.55}>
        <Path d={CLOUD_PATH} transform="translate(20 24)" />
        <Path d={CLOUD_PATH} transform="translate(160 20) scale(0.6)" />
        <Path d={CLOUD_PATH} transform="translate(258 116) scale(0.75)" />
      </G>
    </Svg>
  );
}

export function Hills({ width, height }: { width: number; height: number }): ReactElement {
  return (
    <Svg width={width} height={height} viewBox="0 0 320 90" preserveAspectRatio="none">
      <Path d="M0 16Q70 -6 160 18T320 6V90H0Z" fill={palette.farHill} />
      <Path d="M0 50Q110 20 210 42T320 40V90H0Z" fill={palette.nearHill} />
    </Svg>
  );
}

export function Stem(): ReactElement {
  return (
    <Svg width={SCENE_SIZE} height={SCENE_SIZE}>
      <Path d="M132 312C106 308 90 286 86 256C112 262 130 282 132 312Z" fill={palette.leaf} />
      <Path d="M132 312C158 304 172 278 172 246C146 256 132 280 132 312Z" fill={palette.leaf} />
      <Path
        d={`M${HEAD.x} 312Q120 230 ${HEAD.x} ${HEAD.y}`}
        stroke={palette.stem}
        strokeWidth={7}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}

export function Head(): ReactElement {
  return (
    <>
      <Circle r={HEAD.radius} fill={palette.face} />
      <Circle cx={-18} cy={7} r={5} fill={palette.cheek} />
      <Circle cx={18} cy={7} r={5} fill={palette.cheek} />
    </>
  );
}

function OpenEyes(): ReactElement[] {
  return [-10, 10].map((x) => (
    <G key={x}>
      <Ellipse cx={x} cy={-5} rx={3.8} ry={5} fill={palette.feature} />
      <Circle cx={x + 1.2} cy={-7} r={1.5} fill={palette.cloud} />
    </G>
  ));
}

export function SmilingFace(): ReactElement {
  return (
    <>
      <OpenEyes />
      <Path d="M-8 8Q0 17 8 8" {...FEATURE_STROKE} />
    </>
  );
}

export function BlowingFace(): ReactElement {
  return (
    <>
      <OpenEyes />
      <Path d="M-15 -14q4 -4 9 -2M15 -14q-4 -4 -9 -2" {...FEATURE_STROKE} strokeWidth={1.8} />
      <Circle cx={-17} cy={9} r={7.5} fill={palette.cheek} />
      <Circle cx={17} cy={9} r={7.5} fill={palette.cheek} />
      <Ellipse cy={12} rx={4} ry={5} fill={palette.feature} />
    </>
  );
}

export function LaughingFace(): ReactElement {
  return (
    <>
      <Path d="M-15 -4q5 -8 10 0M5 -4q5 -8 10 0" {...FEATURE_STROKE} />
      <Path d="M-11 5H11A11 14 0 0 1 -11 5Z" fill={palette.feature} />
      <Ellipse cy={15} rx={5.5} ry={3.4} fill={palette.cheek} />
    </>
  );
}

function Petals({ radius, color }: { radius: number; color: string }): ReactElement[] {
  return PETAL_ANGLES_DEG.map((angleDeg) => (
    <Ellipse
      key={angleDeg}
      rx={0.3 * radius}
      ry={radius}
      transform={`rotate(${angleDeg})`}
      fill={color}
    />
  ));
}

export function Blossom({ radius }: { radius: number }): ReactElement {
  return (
    <>
      <G transform="rotate(22.5)">
        <Petals radius={radius} color={palette.cloud} />
      </G>
      <Petals radius={radius} color={palette.petals[0]} />
      <Circle r={HEAD.radius + 3} fill={palette.seedGrain} />
    </>
  );
}

export function Flower({ index }: { index: number }): ReactElement {
  return (
    <>
      <Path
        d="M0 0Q-3 12 0 22"
        stroke={palette.leaf}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <Petals radius={13} color={palette.petals[index % palette.petals.length]} />
      <Circle r={4.5} fill={palette.seedGrain} />
    </>
  );
}

export function Rainbow(): ReactElement[] {
  return palette.rainbow.map((color, index) => {
    const radius = RAINBOW_RADIUS - (index + 0.5) * RAINBOW_BAND_WIDTH;
    return (
      <Path
        key={color}
        d={`M${-radius} 100V0A${radius} ${radius} 0 0 1 ${radius} 0V100`}
        stroke={color}
        strokeWidth={RAINBOW_BAND_WIDTH}
        fill="none"
      />
    );
  });
}
