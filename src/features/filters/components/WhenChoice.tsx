import type { FilterState } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '@components/SegmentedControl';
import { selectNow } from '@features/device';
import { useAppSelector } from '@hooks/useStore';
import { nextFullHour } from '../moments';
import MomentPicker from './MomentPicker';

type When = Pick<FilterState, 'openNow' | 'openAt'>;

interface WhenChoiceProps {
  filters: When;
  onChange: (when: When) => void;
}

const choices = ['anyTime', 'openNow', 'openAt'] as const;

const WhenChoice = ({ filters, onChange }: WhenChoiceProps) => {
  const { t } = useTranslation('filters');
  const now = useAppSelector(selectNow);
  const untimed = filters.openNow ? 'openNow' : 'anyTime';
  return (
    <>
      <SegmentedControl
        label={t('when')}
        options={choices.map(value => ({ value, label: t(value) }))}
        value={filters.openAt ? 'openAt' : untimed}
        onChange={choice =>
          onChange({
            openNow: choice === 'openNow',
            openAt:
              choice === 'openAt'
                ? (filters.openAt ?? nextFullHour(now))
                : null,
          })
        }
      />
      {filters.openAt && (
        <MomentPicker
          moment={filters.openAt}
          now={now}
          onChange={openAt => onChange({ openNow: false, openAt })}
        />
      )}
    </>
  );
};

export default WhenChoice;
