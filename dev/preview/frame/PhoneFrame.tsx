import type { ClockTime } from '@cheap-eats/domain';
import { useSyncExternalStore } from 'react';
import type { Switches } from '../switches.ts';
import './phone.css';

const HEIGHT_WITH_MARGINS = 900;
const NETWORK_SIGNS = { wifi: 'Wi-Fi', mobile: '5G', airplane: 'Offline' };

interface PhoneFrameProps {
  time: ClockTime;
  network: Switches['network'];
}

function watchResize(onResize: () => void) {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

const fittingScale = () =>
  Math.min(1, window.innerHeight / HEIGHT_WITH_MARGINS);

const PhoneFrame = ({ time, network }: PhoneFrameProps) => {
  const scale = useSyncExternalStore(watchResize, fittingScale);
  return (
    <div className="phone-slot">
      <div className="phone" style={{ scale }}>
        {/* An iframe, because the app sizes itself by its window. */}
        <iframe title="Cheap Eats Map" src="/app/?notched" />
        <div className="status-bar" aria-hidden>
          <span>{time}</span>
          <span className="island" />
          <span>{NETWORK_SIGNS[network]}</span>
        </div>
        <div className="home-bar" />
      </div>
    </div>
  );
};

export default PhoneFrame;
