export interface Printable {
  /** The file's name, with or without ".pdf". */
  name: string;
  html: string;
}

/** A4 and its margin, in points. */
export const PAGE = { width: 595, height: 842, margin: 40 };

export const stemOf = (name: string): string => name.replace(/\.pdf$/i, '');

/** The rule comes last, so every document gets the same page whatever its own styles say. */
export function onA4(html: string, margin: number): string {
  return `${html}<style>@page { size: A4; margin: ${margin}pt }</style>`;
}
