import type { LucideProps } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';

const FilledHeart = (props: LucideProps) => (
  <Heart {...props} fill={props.color} />
);

export default FilledHeart;
