/** Counts as PostgreSQL's char_length does, so that an emoji is not two. */
export const characterCount = (text: string) => [...text].length;

// Control characters, and marks that hide or reverse text. NUL is left for the schema to name.
const UNSEEN = /[^\P{Cc}\0\s]|[\u00ad\u202a-\u202e\u2060\u2066-\u2069]/gu;
const BLANK = /^[\s\p{Default_Ignorable_Code_Point}]+$/u;

/** One spelling for text that looks the same, whichever keyboard or clipboard it came from. */
export const tidyText = (text: string) =>
  text.replace(UNSEEN, '').replace(BLANK, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();

export const tidyLine = (text: string) => tidyText(text.replace(/[\s\u200b]+/g, ' '));
