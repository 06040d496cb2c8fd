import { Path, Svg } from 'react-native-svg';

/** Each is drawn on a square of 24 units. */
const PATHS = {
  candle: 'M12 2c1.5 1.8 2.2 2.9 2.2 4a2.2 2.2 0 0 1-4.4 0c0-1.1.7-2.2 2.2-4zM12 8.2V11M9 21V11h6v10M5 21h14',
  ring: 'M12 8a7 7 0 1 0 0 14 7 7 0 0 0 0-14L8 4.4 9.8 2h4.4L16 4.4z',
};

/** A candle or a wedding ring, in the manner of the outline icons, which have neither. */
export function LineDrawing({ name, size, color }: { name: keyof typeof PATHS; size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={PATHS[name]} fill="none" stroke={color} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
