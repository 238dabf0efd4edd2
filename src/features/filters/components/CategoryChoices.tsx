import { CATEGORIES, type Category } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import ToggleChip from './ToggleChip';

interface CategoryChoicesProps {
  chosen: Category[];
  onChange: (categories: Category[]) => void;
}

const CategoryChoices = ({ chosen, onChange }: CategoryChoicesProps) => {
  const { t } = useTranslation('places');
  return (
    <View style={styles.choices}>
      {CATEGORIES.map(category => {
        const others = chosen.filter(other => other !== category);
        return (
          <ToggleChip
            key={category}
            label={t(`category.${category}`)}
            checked={chosen.includes(category)}
            onChange={checked =>
              onChange(checked ? [...others, category] : others)
            }
          />
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default CategoryChoices;
