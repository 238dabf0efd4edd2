:root {
  --primary: #b81d26;
  --line: #e6d9d5;
  --track: #f3ece6;
  --text: #24181a;
  --quiet: #6b5b5c;
  --heading-font: MavenPro-Bold, sans-serif;
  --strong-font: Inter-SemiBold, NotoSansJP-Bold, sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: linear-gradient(to bottom right, #d4352f, #b81d26, #5e0a0e) fixed;
  color: #fff;
  font:
    14px/1.45 Inter-Regular,
    NotoSansJP-Regular,
    sans-serif;
}

h1 {
  font: 36px/1.3 var(--heading-font);
}

h2 {
  font: 20px var(--heading-font);
}

button:enabled,
summary {
  cursor: pointer;
}

.workbench {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 0 clamp(16px, 3vw, 56px);
}

.column {
  display: grid;
  gap: 20px;
  width: 340px;
  padding-block: 16px;
}

.card {
  display: grid;
  gap: 14px;
  padding: 20px;
  border-radius: 24px;
  background: #fff;
  color: var(--text);
  box-shadow: 0 12px 32px #3a050933;
}

.actions {
  display: flex;
  gap: 8px;

  > * {
    flex: auto;
    padding: 12px 0;
    border: 1px solid #fff6;
    border-radius: 999px;
    background: #ffffff1f;
    color: inherit;
    font: 13px var(--strong-font);
    text-align: center;
    text-decoration: none;
  }
  > :hover {
    background: #fff3;
  }
}
