import { ar } from './ar';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const backup = { en, ar, fr, es };
