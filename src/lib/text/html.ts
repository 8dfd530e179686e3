/** HTML from templates in which every value is text, unless it came from a template itself. */
export class Html {
  constructor(readonly source: string) {}
}

type Part = string | number | Html | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (part instanceof Html) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (!part && part !== 0) return '';
  return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

export function html(template: TemplateStringsArray, ...parts: Part[]): Html {
  const unindented = template.map((piece) => piece.replace(/\n\s*/g, '\n'));
  return new Html(String.raw({ raw: unindented }, ...parts.map(sourceOf)));
}
