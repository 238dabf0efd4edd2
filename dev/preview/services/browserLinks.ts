/* eslint-disable no-alert -- The browser's dialog stands in for the system's screens. */
import type { Links } from '@services/device';

export const browserLinks: Links = {
  async open(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  async openSystemSettings() {
    window.alert('A phone opens its system settings here.');
  },
  async share(text) {
    await navigator.clipboard.writeText(text);
    window.alert(`A phone opens its share sheet here. Copied:\n\n${text}`);
  },
};
