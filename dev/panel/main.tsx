import { createRoot } from 'react-dom/client';

import './layout.css';
import './controls/controls.css';
import { getRootElement } from '../browser/getRootElement';
import { consumeLaunchParameters } from '../browser/launchParameters';
import { loadFonts } from '../browser/loadFonts';
import { Preview } from './Preview';

void loadFonts();
createRoot(getRootElement()).render(<Preview {...consumeLaunchParameters()} />);
