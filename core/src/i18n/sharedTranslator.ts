import { en } from './locales/en';
import { es } from './locales/es';
import { zh } from './locales/zh';
import { createTranslatorFactory } from './translator';

export const sharedCatalogs = { en, es, zh };

export const getSharedTranslator = createTranslatorFactory(sharedCatalogs);
