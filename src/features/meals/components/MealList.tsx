import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { floatingShadow, spacing } from '@app/theme';
import CardSlice from '@components/CardSlice';
import PillButton from '@components/PillButton';
import { selectMeals, useRefreshControl } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import { logItems, type LogItem } from '../logItems';
import MealRow from './MealRow';
import NextBadges from './NextBadges';
import TotalHeading from './TotalHeading';

interface MealListProps {
  onAdd: () => void;
}

// By default a meal added at the top would land out of sight.
const showNewRows = { disabled: true };

const MealList = ({ onAdd }: MealListProps) => {
  const { t } = useTranslation('meals');
  const meals = useAppSelector(selectMeals);
  const items = useMemo(() => logItems(meals), [meals]);
  const refreshControl = useRefreshControl();
  const list = useRef<FlashListRef<LogItem>>(null);
  useScrollToTop(list);

  return (
    <>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        maintainVisibleContentPosition={showNewRows}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListFooterComponent={NextBadges}
        renderItem={({ item, index }) =>
          item.kind === 'meal' ? (
            <CardSlice
              first={items[index - 1]?.kind !== 'meal'}
              last={items[index + 1]?.kind !== 'meal'}
            >
              <MealRow meal={item.meal} />
            </CardSlice>
          ) : (
            <TotalHeading total={item} />
          )
        }
      />
      <PillButton
        icon={Plus}
        label={t('add')}
        onPress={onAdd}
        style={[styles.add, floatingShadow]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl * 3 },
  add: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});

export default MealList;
