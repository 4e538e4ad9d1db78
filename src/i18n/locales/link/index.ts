import { ar } from './ar';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const link = { en, ar, fr, es };
