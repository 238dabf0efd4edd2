import { ONE_COIN_YEN } from '@cheap-eats/domain';
import Text from '@components/Text';
import { formatYen } from '@utils/format';

interface PriceProps {
  yen: number;
  large?: boolean;
}

const Price = ({ yen, large }: PriceProps) => (
  <Text
    variant={large ? 'display' : 'price'}
    color={yen <= ONE_COIN_YEN ? 'positive' : 'primary'}
  >
    {formatYen(yen)}
  </Text>
);

export default Price;
