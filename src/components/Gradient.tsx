import { useTheme, type GradientRole } from '@app/theme';
import { useServices } from '@hooks/useServices';
import type { GradientProps as HostGradientProps } from '@services/views';

interface GradientProps extends Omit<HostGradientProps, 'colors'> {
  tone: GradientRole;
}

const Gradient = ({ tone, ...rest }: GradientProps) => {
  const { views } = useServices();
  const { gradients } = useTheme();
  return <views.Gradient colors={gradients[tone]} {...rest} />;
};

export default Gradient;
