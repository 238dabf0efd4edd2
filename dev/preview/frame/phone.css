.phone-slot {
  display: flex;
  align-items: center;
  height: 100vh;
}

.phone {
  position: relative;
  overflow: clip;
  border: 11px solid #17100f;
  border-radius: 58px;
  background: #17100f;
  box-shadow:
    0 0 0 2px #ffffff2e,
    0 30px 70px #2a030680;

  iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
    background: var(--primary);
  }
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr 116px 1fr;
  place-items: center;
  height: 47px;
  font: 15px var(--strong-font);
  pointer-events: none;

  .island {
    width: 100%;
    height: 30px;
    border-radius: 15px;
    background: #17100f;
  }
}

.home-bar {
  position: absolute;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}
