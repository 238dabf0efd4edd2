interface ChoiceProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

const Choice = <Value extends string>({
  title,
  labels,
  value,
  onChange,
}: ChoiceProps<Value>) => (
  <div className="field" role="radiogroup" aria-label={title}>
    <span>{title}</span>
    <div className="segments">
      {(Object.keys(labels) as Value[]).map(option => (
        <label key={option}>
          <input
            type="radio"
            name={title}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {labels[option]}
        </label>
      ))}
    </div>
  </div>
);

export default Choice;
