import type { Category } from '@cheap-eats/domain';
import type { LucideIcon } from 'lucide-react-native';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Fish from 'lucide-react-native/icons/fish';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import { memo } from 'react';
import IconTile from '@components/IconTile';

const glyphs: Record<Category, LucideIcon> = {
  ramen: Soup,
  gyudon: Beef,
  curry: CookingPot,
  teishoku: Utensils,
  sushi: Fish,
  udon_soba: Wheat,
  izakaya: Beer,
  cafe: Coffee,
  conbini: Store,
  other: Sandwich,
};

interface CategoryIconProps {
  category: Category;
}

const CategoryIcon = ({ category }: CategoryIconProps) => (
  <IconTile icon={glyphs[category]} />
);

export default memo(CategoryIcon);
