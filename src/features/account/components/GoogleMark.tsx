import type { LucideProps } from 'lucide-react-native';
import Svg, { Path } from 'react-native-svg';

/** Google asks for its coloured G on a sign-in button: four arcs of one ring, and a bar. */
const STROKES = [
  { color: '#EA4335', path: 'M37.4 9.8A19.4 19.4 0 0 0 6.6 15.4' },
  { color: '#FBBC05', path: 'M6.7 15.2A19.4 19.4 0 0 0 6.7 32.8' },
  { color: '#34A853', path: 'M6.6 32.6A19.4 19.4 0 0 0 36.2 39.1' },
  { color: '#4285F4', path: 'M36 39.2A19.4 19.4 0 0 0 43.4 24H24' },
];

const GoogleMark = ({ size }: LucideProps) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
    {STROKES.map(({ color, path }) => (
      <Path key={color} d={path} fill="none" stroke={color} strokeWidth={9.2} />
    ))}
  </Svg>
);

export default GoogleMark;
