/** Markup that is safe to put in a page. Everything else is text. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | Markup[] | string | number | false | undefined;

const escapeText = (text: string): string => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(render).join('');
  return part === false || part === undefined ? '' : escapeText(String(part));
}

/** A template in which whatever a user typed stays text. */
export function html(markup: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(markup.map((source, index) => source + render(parts[index])).join(''));
}
