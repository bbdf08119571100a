import { Card, Column } from '../../../ui/layout';
import { Section } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import type { SitterContent } from './sitter-content';

export function SheetPreview({ content }: { content: SitterContent }) {
  return content.sections.map(({ title, blocks }) => (
    <Section key={title} title={title}>
      <Card>
        {blocks.map(({ label, paragraphs }, index) => (
          <Column key={index} gap="none">
            <Text variant="secondaryStrong" color="textMuted">
              {label}
            </Text>
            {paragraphs.map(({ text, style }, line) => (
              <Text
                key={line}
                variant={style ? 'bodyStrong' : 'body'}
                color={style === 'alert' ? 'danger' : 'text'}
              >
                {text}
              </Text>
            ))}
          </Column>
        ))}
      </Card>
    </Section>
  ));
}
