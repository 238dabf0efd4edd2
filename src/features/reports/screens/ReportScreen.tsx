import { REPORT_KINDS } from '@cheap-eats/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import DiscardGuard from '@components/DiscardGuard';
import FormField from '@components/FormField';
import FormScroll from '@components/FormScroll';
import PillButton from '@components/PillButton';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import SegmentedControl from '@components/SegmentedControl';
import Text from '@components/Text';
import { selectIsOnline } from '@features/device';
import { PlaceNameCard } from '@features/places';
import { useFormExit } from '@hooks/useFormExit';
import { usePagePadding } from '@hooks/usePagePadding';
import { useServices } from '@hooks/useServices';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { notify } from '@utils/notify';
import { reportFormSchema } from '../reportForm';
import { reportQueued } from '../reportsSlice';

const ReportScreen = ({ navigation, route }: StackProps<'Report'>) => {
  const { restaurantId, place } = route.params;
  const { t } = useTranslation('reports');
  const { phone } = useServices();
  const dispatch = useAppDispatch();
  const padding = usePagePadding();
  const isOnline = useAppSelector(selectIsOnline);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { kind: 'price' as const, priceYen: '', note: '' },
  });
  const { isLeaving, leave } = useFormExit();
  const kind = watch('kind');

  const send = handleSubmit(fields => {
    dispatch(reportQueued({ id: phone.randomUuid(), restaurantId, ...fields }));
    notify(t(isOnline ? 'thanks' : 'queued'));
    leave();
  });

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <FormScroll contentContainerStyle={[styles.form, padding]}>
        <PlaceNameCard place={place} />
        <View style={styles.question}>
          <Text variant="captionStrong" color="quietText">
            {t('question')}
          </Text>
          <SegmentedControl
            label={t('question')}
            options={REPORT_KINDS.map(value => ({
              value,
              label: t(`kind.${value}`),
            }))}
            value={kind}
            onChange={value => setValue('kind', value)}
          />
        </View>
        {kind === 'price' && (
          <FormField
            control={control}
            name="priceYen"
            label={t('price')}
            inputMode="numeric"
          />
        )}
        <FormField control={control} name="note" label={t('note')} multiline />
        <PillButton
          label={t('send')}
          disabled={isLeaving}
          onPress={() => send()}
        />
        <Text variant="caption" color="quietText">
          {t('privacy')}
        </Text>
      </FormScroll>
      <DiscardGuard active={formState.isDirty && !isLeaving} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  question: { gap: spacing.sm },
});

export default ReportScreen;
