import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import Loading from '@components/Loading';
import StateMessage from '@components/StateMessage';
import {
  selectHasMealCopy,
  selectIsFirstPull,
  useRefreshControl,
} from '@features/sync';
import { useAppSelector } from '@hooks/useStore';

interface EmptyLogProps {
  onAdd: () => void;
}

const EmptyLog = ({ onAdd }: EmptyLogProps) => {
  const { t } = useTranslation('meals');
  const refreshControl = useRefreshControl();
  const isKnownEmpty = useAppSelector(selectHasMealCopy);
  const isFirstPull = useAppSelector(selectIsFirstPull);
  if (isFirstPull) {
    return <Loading label={t('loading')} />;
  }
  return (
    <StateMessage
      icon={NotebookPen}
      title={t(isKnownEmpty ? 'empty.title' : 'empty.notPulled')}
      body={t(isKnownEmpty ? 'empty.body' : 'empty.notPulledBody')}
      action={{ label: t('add'), onPress: onAdd }}
      refreshControl={refreshControl}
    />
  );
};

export default EmptyLog;
