import Root from '@app/Root';
import { createRoot } from 'react-dom/client';
import { registerFonts } from '../fonts.ts';
import { cutRequestsWhenOffline } from '../services/airplaneMode.ts';
import { createBrowserServices } from '../services/createBrowserServices.tsx';

const { origin, searchParams } = new URL(window.location.href);
const apiUrl = `${origin}/api`;

document.body.classList.toggle('notched', searchParams.has('notched'));
registerFonts();
cutRequestsWhenOffline(apiUrl);

createRoot(document.getElementById('root')!).render(
  <Root services={createBrowserServices(apiUrl)} />,
);
