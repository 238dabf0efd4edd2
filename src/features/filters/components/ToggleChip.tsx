import Check from 'lucide-react-native/icons/check';
import Chip from '@components/Chip';

interface ToggleChipProps {
  label: string;
  checked: boolean;
  floating?: boolean;
  onChange: (checked: boolean) => void;
}

const ToggleChip = ({ checked, onChange, ...rest }: ToggleChipProps) => (
  <Chip
    role="checkbox"
    aria-checked={checked}
    active={checked}
    icon={checked ? Check : undefined}
    onPress={() => onChange(!checked)}
    {...rest}
  />
);

export default ToggleChip;
