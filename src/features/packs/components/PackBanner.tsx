import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Banner from '@components/Banner';
import { selectCurrentCity } from '@features/cities';
import { useAppSelector } from '@hooks/useStore';
import { usePackNotice } from '../hooks/usePackNotice';

const icons = { prices: RefreshCw, streets: MapIcon };

interface PackBannerProps {
  /** For a screen that draws no streets. */
  pricesOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Asks before a large download on mobile data, offers newer prices, and says why streets are missing. */
const PackBanner = ({ pricesOnly, style }: PackBannerProps) => {
  const notice = usePackNotice(useAppSelector(selectCurrentCity));
  const [dismissed, setDismissed] = useState<string>();
  if (!notice || notice.message === dismissed) {
    return null;
  }
  if (pricesOnly && notice.about !== 'prices') {
    return null;
  }
  return (
    <Banner
      icon={icons[notice.about]}
      message={notice.message}
      action={notice.action}
      onDismiss={() => setDismissed(notice.message)}
      style={style}
    />
  );
};

export default PackBanner;
