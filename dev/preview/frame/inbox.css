.inbox {
  max-height: 80vh;
  overflow-y: auto;
  overflow-wrap: anywhere;

  details {
    padding-top: 14px;
    border-top: 1px solid var(--line);
  }
  summary {
    display: grid;
    gap: 2px;
  }
  p,
  small {
    color: var(--quiet);
    white-space: pre-line;
  }
  strong {
    color: var(--primary);
    font: 30px var(--heading-font);
    letter-spacing: 4px;
    user-select: all;
  }
}
