html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* A desktop has no notch, so whatever measures the safe area is given one. */
.notched [style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}
