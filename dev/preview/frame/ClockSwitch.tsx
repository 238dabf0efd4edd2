import {
  instantInJapan,
  type ClockTime,
  type PlainDate,
} from '@cheap-eats/domain';
import { useState } from 'react';

interface ClockSwitchProps {
  date: PlainDate;
  time: ClockTime;
  isShifted: boolean;
  onShift(offsetMs: number): void;
}

const ClockSwitch = ({ date, time, isShifted, onShift }: ClockSwitchProps) => {
  // Kept apart, so that the running clock never overwrites a half-typed date.
  const [typed, setTyped] = useState<string>();

  function type({ value, validity }: HTMLInputElement) {
    setTyped(value);
    if (validity.valid) {
      onShift(instantInJapan(value.slice(0, 10), value.slice(11)) - Date.now());
    }
  }

  return (
    <div className="clock">
      <label className="field">
        <span>Clock, in Japan time</span>
        <input
          type="datetime-local"
          required
          min="2020-01-01T00:00"
          max="2049-12-31T23:59"
          value={typed ?? `${date}T${time}`}
          onChange={event => type(event.target)}
          onBlur={() => setTyped(undefined)}
        />
      </label>
      <button disabled={!isShifted} onClick={() => onShift(0)}>
        Now
      </button>
    </div>
  );
};

export default ClockSwitch;
