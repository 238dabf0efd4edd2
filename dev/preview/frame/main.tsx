import { createRoot } from 'react-dom/client';
import { registerFonts } from '../fonts.ts';
import Workbench from './Workbench.tsx';

registerFonts();
createRoot(document.getElementById('root')!).render(<Workbench />);
