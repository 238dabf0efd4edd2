import { japanMoment, toClockTime } from '@cheap-eats/domain';
import { useEffect, useReducer, useState } from 'react';
import { browserClock } from '../services/browserPhone.ts';
import { readSwitches, writeSwitches, type Switches } from '../switches.ts';
import Inbox from './Inbox.tsx';
import PhoneFrame from './PhoneFrame.tsx';
import SwitchPanel from './SwitchPanel.tsx';

/** The app reads these when it starts. */
const RESTARTING_SWITCHES = ['clockOffsetMs', 'language', 'system'];

const increment = (count: number) => count + 1;

const Workbench = () => {
  const [switches, setSwitches] = useState(readSwitches);
  const [launch, restart] = useReducer(increment, 0);
  const [, tick] = useReducer(increment, 0);

  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);

  function flip(change: Partial<Switches>) {
    writeSwitches(change);
    setSwitches(readSwitches());
    if (RESTARTING_SWITCHES.some(name => name in change)) {
      restart();
    }
  }

  const { date, minuteOfDay } = japanMoment(browserClock.now());
  const time = toClockTime(minuteOfDay);
  return (
    <main className="workbench">
      <div className="column">
        <header>
          <h1>Cheap Eats Map</h1>
          <p>The phone app in your browser, on its real server.</p>
        </header>
        <SwitchPanel
          switches={switches}
          date={date}
          time={time}
          onFlip={flip}
        />
        <div className="actions">
          <button onClick={restart}>Restart the app</button>
          <a href="/app/">Open without the frame</a>
        </div>
      </div>
      <PhoneFrame key={launch} time={time} network={switches.network} />
      <div className="column">
        <Inbox />
      </div>
    </main>
  );
};

export default Workbench;
