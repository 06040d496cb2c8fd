import times from 'lodash/times';
import { View } from 'react-native';

/** The icon is drawn on a square of this many units. */
const GRID = 24;
const BEADS = 10;

const LOOP = times(BEADS, (bead) => {
  const angle = (2 * Math.PI * bead) / BEADS;
  return { x: 12 + 7.5 * Math.sin(angle), y: 7.5 + 6.2 * Math.cos(angle), width: 3.2, height: 3.2 };
});

const CROSS = [
  { x: 12, y: 20.2, width: 1.8, height: 8 },
  { x: 12, y: 19.2, width: 6, height: 1.8 },
];

/** A rosary, which none of the icon fonts has. */
export function Beads({ size, color }: { size: number; color: string }) {
  const unit = size / GRID;
  return [...LOOP, ...CROSS].map(({ x, y, width, height }, index) => (
    <View
      key={index}
      style={{
        position: 'absolute',
        left: (x - width / 2) * unit,
        top: (y - height / 2) * unit,
        width: width * unit,
        height: height * unit,
        borderRadius: size,
        backgroundColor: color,
      }}
    />
  ));
}
