import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import { forwardRef } from 'react';

const FilledHeart: LucideIcon = forwardRef((props, ref) => (
  <Heart {...{ ...props, ref }} fill={props.color} />
));

export default FilledHeart;
