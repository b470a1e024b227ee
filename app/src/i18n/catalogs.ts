import { ar } from './ar/catalog';
import { de } from './de/catalog';
import { en } from './en/catalog';
import { es } from './es/catalog';
import { ru } from './ru/catalog';

export const catalogs = { en, ru, de, es, ar };
