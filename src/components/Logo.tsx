import Svg, { Path } from 'react-native-svg';
import { logoArt } from '@app/theme/logoArt';

interface LogoProps {
  size: number;
}

/** A white pin that holds a bowl. Place it on a gradient. */
const Logo = ({ size }: LogoProps) => (
  <Svg aria-hidden width={size} height={size} viewBox={logoArt.viewBox}>
    {logoArt.paths.map(path => (
      <Path
        key={path.d}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...path}
      />
    ))}
  </Svg>
);

export default Logo;
