import { lexer, type MarkedToken, type Token } from 'marked';

/** Markdown would read 2*3*4 as emphasis, and so as 234. */
const TIMES_SIGN = /(?<=[\p{L}\p{N})])\*+(?=[\p{L}\p{N}(])/gu;
const MORE_THAN_SIGN = />(?= ?\d)/g;

const textOf = (tokens: Token[]) => tokens.map(tokenText).join('');

const blocksOf = (tokens: Token[], gap: string) => tokens.map(tokenText).filter(Boolean).join(gap);

function tokenText(anyToken: Token): string {
  const token = anyToken as MarkedToken;
  switch (token.type) {
    case 'paragraph':
    case 'heading':
    case 'strong':
    case 'em':
      return textOf(token.tokens);
    case 'text':
      return token.tokens ? textOf(token.tokens) : token.raw;
    case 'code':
    case 'codespan':
    case 'escape':
    case 'image':
      return token.text;
    case 'link':
      return token.href.endsWith(token.text)
        ? token.text
        : `${textOf(token.tokens)} (${token.href})`;
    case 'blockquote':
      return blocksOf(token.tokens, '\n\n');
    case 'list':
      return token.items
        .map(({ tokens }, place) => {
          const bullet = token.ordered ? `${Number(token.start) + place}.` : '•';
          return `${bullet} ${blocksOf(tokens, '\n').replaceAll('\n', '\n  ')}`;
        })
        .join('\n');
    case 'table':
      return [token.header, ...token.rows]
        .map((cells) => cells.map(({ tokens }) => textOf(tokens)).join(' · '))
        .join('\n');
    case 'br':
      return '\n';
    case 'space':
    case 'hr':
    case 'def':
      return '';
    // "~50 g to ~60 g" and "<10%" look like markup, and aren't.
    case 'del':
    case 'html':
    case 'checkbox':
    case 'list_item':
      return token.raw;
  }
}

/** Models write Markdown even when they are told not to. */
export function plainText(markdown: string): string {
  const escaped = markdown
    .replace(TIMES_SIGN, (stars) => stars.replaceAll('*', '\\*'))
    .replace(MORE_THAN_SIGN, '\\>');
  return blocksOf(lexer(escaped), '\n\n').trim();
}
