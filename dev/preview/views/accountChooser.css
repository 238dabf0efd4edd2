.account-chooser {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: 100%;
  max-width: 420px;
  margin: auto auto 0;
  padding: 24px 20px 34px;
  border: 0;
  border-radius: 24px 24px 0 0;
  color-scheme: light dark;
  font:
    15px Inter-Regular,
    sans-serif;

  &::backdrop {
    background: #0007;
  }
  h2 {
    margin: 0;
    font:
      18px Inter-SemiBold,
      sans-serif;
  }
  p {
    margin: 0 0 6px;
    opacity: 0.7;
  }
  form {
    display: flex;
    gap: 10px;
  }
  button,
  input {
    height: 48px;
    box-sizing: border-box;
    padding: 0 16px;
    border: 1px solid #8885;
    border-radius: 12px;
    background: #8881;
    font: inherit;
  }
  input {
    flex: 1;
    width: 0;
    background: none;
  }
  .cancel {
    border: 0;
    background: none;
  }
}
