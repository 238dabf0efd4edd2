.switches :is(select, input, button) {
  min-width: 0;
  height: 40px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

.field {
  display: grid;
  flex: 1;
  gap: 6px;

  > span {
    color: var(--quiet);
    font: 12px var(--strong-font);
  }
}

.clock {
  display: flex;
  align-items: end;
  gap: 8px;

  button {
    color: var(--primary);
    font-family: var(--strong-font);
  }
  button:disabled {
    opacity: 0.4;
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 999px;
  background: var(--track);

  label {
    position: relative;
    flex: auto;
    padding: 9px 0;
    border-radius: 999px;
    color: var(--quiet);
    font: 13px/16px var(--strong-font);
    text-align: center;
  }
  label:has(:checked) {
    background: #fff;
    color: var(--primary);
    box-shadow: 0 1px 3px #0002;
  }
  label:has(:focus-visible) {
    outline: 2px solid var(--primary);
  }
  label input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}
