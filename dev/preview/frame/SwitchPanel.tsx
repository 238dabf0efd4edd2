import type { ClockTime, PlainDate } from '@cheap-eats/domain';
import { STANDPOINTS } from '../../standpoints.ts';
import type { Switches } from '../switches.ts';
import Choice from './Choice.tsx';
import ClockSwitch from './ClockSwitch.tsx';
import './switches.css';

interface SwitchPanelProps {
  switches: Switches;
  date: PlainDate;
  time: ClockTime;
  onFlip(change: Partial<Switches>): void;
}

const SwitchPanel = ({ switches, date, time, onFlip }: SwitchPanelProps) => (
  <section className="card switches" aria-label="Phone switches">
    <label className="field">
      <span>Location</span>
      <select
        value={switches.location}
        onChange={event => onFlip({ location: event.target.value })}
      >
        <option value="browser">This browser’s position</option>
        <option value="denied">Permission denied</option>
        {Object.keys(STANDPOINTS).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
    <ClockSwitch
      date={date}
      time={time}
      isShifted={switches.clockOffsetMs !== 0}
      onShift={clockOffsetMs => onFlip({ clockOffsetMs })}
    />
    <Choice
      title="Network"
      labels={{
        wifi: 'Wi-Fi',
        mobile: 'Mobile data',
        airplane: 'Airplane mode',
      }}
      value={switches.network}
      onChange={network => onFlip({ network })}
    />
    <Choice
      title="Phone language"
      labels={{ browser: 'Browser’s', en: 'English', ja: '日本語' }}
      value={switches.language}
      onChange={language => onFlip({ language })}
    />
    <Choice
      title="System"
      labels={{ android: 'Android', ios: 'iOS' }}
      value={switches.system}
      onChange={system => onFlip({ system })}
    />
  </section>
);

export default SwitchPanel;
