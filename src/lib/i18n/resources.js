import * as en from "./en";
import * as pl from "./pl";

export const resources = { en: { translation: { ...en } }, pl: { translation: { ...pl } } };
