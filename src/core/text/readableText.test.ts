import { descriptionFromText, readableText } from './readableText';

const row = (...cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`;
const table = (...rows) => `<table>${rows.join('\n')}</table>`;

it.each([
  ['dbh < 20\nowner <unknown>', 'dbh < 20\nowner <unknown>'],
  ['One<BR>two &amp;\n three', 'One\ntwo & three'],
  ['<head><title>x</title></head><p>a</p><script>b()</script><p>c', 'a\nc'],
  ['<ul><li>oak<li>ash</ul>', '• oak\n• ash'],
  ['<pre>a  b\nc</pre>', 'a  b\nc'],
  ['<a href="https://example.org/a">Permit</a>', 'Permit (https://example.org/a)'],
  ['<a href="https://example.org/">example.org</a>', 'example.org'],
  ['<a href="javascript:go()">Go</a>', 'Go'],
  [table(row('Age:', '<div>45</div>'), row('Owner', '')), 'Age: 45\nOwner'],
  [table(row('a', 'b', 'c'), row('1', '', '3')), 'a | b | c\n1 |  | 3'],
  [table(row('Stand 4'), row(table(row('AREA', '&lt;Null&gt;')))), 'Stand 4\nAREA: <Null>'],
])('shows %j as text', (description, text) => {
  expect(readableText(description)).toBe(text);
});

it.each(['plain\ntext', '<b>not bold</b>', 'a &amp; b\n  indented', '<unknown>'])(
  'shows the typed text %j as it was typed',
  (text) => expect(readableText(descriptionFromText(text))).toBe(text),
);
