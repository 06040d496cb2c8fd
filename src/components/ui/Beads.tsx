import { View } from 'react-native';

/** It is drawn this large and scaled down, since beads of three pixels would be rounded to unequal sizes. */
const DRAWN = 96;
const BEADS = 10;

const LOOP = Array.from({ length: BEADS }, (_, bead) => {
  const angle = (2 * Math.PI * bead) / BEADS;
  return { left: 41 + 27 * Math.sin(angle), top: 19 + 27 * Math.cos(angle), width: 14, height: 14, borderRadius: 7 };
});

const CROSS = [
  { left: 44, top: 64, width: 8, height: 40 },
  { left: 35, top: 73, width: 26, height: 8 },
];

/** A rosary, which neither icon font has. */
export function Beads({ size, color }: { size: number; color: string }) {
  return (
    <View style={{ width: DRAWN, height: DRAWN, transform: [{ scale: size / DRAWN }, { rotate: '-30deg' }] }}>
      {[...LOOP, ...CROSS].map((shape, index) => (
        <View key={index} style={{ ...shape, position: 'absolute', backgroundColor: color }} />
      ))}
    </View>
  );
}
