/** Counts as PostgreSQL's char_length does, so that an emoji is not two. */
export const characterCount = (text: string) => [...text].length;

/** One spelling for text that looks the same, whichever keyboard or clipboard it came from. */
export const tidyText = (text: string) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

export const tidyLine = (text: string) => tidyText(text.replace(/[\s\u200b]+/g, ' '));
