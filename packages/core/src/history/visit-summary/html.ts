import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Content = string | number | Html | Html[];

/** A template whose text is always escaped. Only the result of another `html` passes as markup. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: String.raw({ raw: parts }, ...contents.map(markupOf)) };
}

function markupOf(content: Content): string {
  if (Array.isArray(content)) return content.map(markupOf).join('');
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}
