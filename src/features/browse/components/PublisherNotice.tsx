import type { Bilingual } from '@cheap-eats/domain';
import Info from 'lucide-react-native/icons/info';
import Banner from '@components/Banner';
import { useLanguage } from '@hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { mapNoticeDismissed, selectIsMapNoticeDismissed } from '../browseSlice';

interface PublisherNoticeProps {
  notice: Bilingual;
  onMap: boolean;
}

/** In a list it scrolls away; on the map it can be dismissed. */
const PublisherNotice = ({ notice, onMap }: PublisherNoticeProps) => {
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const isDismissed = useAppSelector(selectIsMapNoticeDismissed);
  if (onMap && isDismissed) {
    return null;
  }
  return (
    <Banner
      icon={Info}
      tone="warning"
      message={notice[language]}
      onDismiss={onMap ? () => dispatch(mapNoticeDismissed()) : undefined}
    />
  );
};

export default PublisherNotice;
