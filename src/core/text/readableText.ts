import { escapeText } from 'entities/escape';
import { Parser } from 'htmlparser2';

/** A lone `<Null>` or `<unknown>` is text. Only these tags count without an end tag. */
const MARKUP =
  /<\/[a-z][a-z\d:]*\s*>|<(?:[abipu]|br|div|font|h[1-6r]|img|li|meta|span|table|t[dr])(?:\s[^<>]*)?\/?>|<!--|&#?\w+;/i;
const HIDDEN_TAGS = new Set(['head', 'script', 'style', 'title']);
const BLOCK_TAGS = new Set(
  'blockquote caption center dd div dl dt h1 h2 h3 h4 h5 h6 hr li ol p pre table tr ul'.split(' '),
);
const CELL_BREAK = '\u0001';

export function holdsMarkup(description: string): boolean {
  return MARKUP.test(description);
}

/** HTML in which a browser keeps the line breaks and runs of spaces. */
export function keepSpacing(html: string): string {
  return `<div style="white-space:pre-wrap">${html}</div>`;
}

/** The description to store for typed text, so that nothing in it is taken for HTML. */
export function descriptionFromText(text: string): string {
  if (!text.includes('<') && !holdsMarkup(text)) return text;
  const html = escapeText(text).replace(/\r\n?|\n/g, '<br>');
  return /\t| {2}|^ | $/m.test(text) ? keepSpacing(html) : html;
}

/** A row of two cells is nearly always a label and its value. */
function joinCells(line: string): string {
  if (!line.includes(CELL_BREAK)) return line;
  const cells = line.split(CELL_BREAK).map((cell) => cell.trim());
  if (cells[0] === '') cells.shift();
  const filled = cells.filter(Boolean);
  if (filled.length < 2) return filled.join('');
  // Empty cells stay, so that each value keeps its column.
  return cells.length === 2 ? `${cells[0]!.replace(/:$/, '')}: ${cells[1]}` : cells.join(' | ');
}

/** A description as plain text: blocks and table rows become lines, links show their address. */
export function readableText(description: string): string {
  if (!holdsMarkup(description)) return description;
  const lines: string[] = [];
  const open: { hidden: boolean; spaced: boolean; inCell: boolean; link?: string }[] = [];
  let line = '';
  let spaceDue = false;

  const endLine = (): void => {
    lines.push(joinCells(line));
    line = '';
    spaceDue = false;
  };
  const endBlock = (name: string): void => {
    if (!BLOCK_TAGS.has(name)) return;
    if (open[open.length - 1]?.inCell && name !== 'table' && name !== 'tr') spaceDue = true;
    else if (joinCells(line) === '') line = '';
    else endLine();
  };
  const write = (text: string): void => {
    line += spaceDue && line !== '' ? ` ${text}` : text;
    spaceDue = false;
  };

  new Parser({
    onopentag(name, attributes) {
      const parent = open[open.length - 1];
      const isCell = name === 'td' || name === 'th';
      endBlock(name);
      if (name === 'br') endLine();
      else if (name === 'li') write('• ');
      else if (isCell) line += CELL_BREAK;
      open.push({
        hidden: parent?.hidden || HIDDEN_TAGS.has(name),
        spaced:
          parent?.spaced || name === 'pre' || /white-space: ?pre/.test(attributes.style ?? ''),
        inCell: parent?.inCell || isCell,
        link: name === 'a' && /^https?:/i.test(attributes.href ?? '') ? attributes.href : undefined,
      });
    },
    ontext(text) {
      const parent = open[open.length - 1];
      if (parent?.hidden) return;
      if (parent?.spaced) return write(text);
      text.split(/[ \t\r\n]+/).forEach((word, index) => {
        if (index > 0) spaceDue = true;
        if (word !== '') write(word);
      });
    },
    onclosetag(name) {
      const link = open.pop()?.link;
      if (link && !line.includes(link.replace(/^https?:\/\/|\/$/gi, ''))) {
        spaceDue = true;
        write(line === '' ? link : `(${link})`);
      }
      endBlock(name);
    },
  }).end(description);
  endLine();
  return lines.join('\n').replace(/^\n+/, '').trimEnd();
}
