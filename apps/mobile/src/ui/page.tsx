import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Column, Row } from './layout';
import { ScrollArea } from './scroll/scroll-area';
import { Heading, Note } from './text';
import { BAR_TEXT_GROWTH, size, space, useColors, useLargeText } from './theme';
import { useBottomInset } from './use-bottom-inset';

type ScrollProps = Pick<ScrollViewProps, 'children' | 'refreshControl'>;

export interface PageProps extends ScrollProps {
  title: string;
  subtitle?: string;
  /** Beside the title. */
  picture?: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Off when the content is a list that scrolls by itself; give that list `pageContent`. */
  scrolls?: boolean;
}

export function Page({
  title,
  subtitle,
  picture,
  leading,
  actions,
  footer,
  scrolls = true,
  ...content
}: PageProps) {
  const colors = useColors();
  const compactTitle = useLargeText() || leading;
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.canvas }]}>
      <Row gap="xs" style={[styles.header, !leading && styles.headerWithoutLeading]}>
        {leading}
        {picture}
        <Column gap="none" style={[styles.fill, !actions && styles.titleWithoutActions]}>
          <Heading
            level={1}
            variant={compactTitle ? 'heading' : 'largeTitle'}
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
          >
            {title}
          </Heading>
          {subtitle ? (
            <Note numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_GROWTH} style={styles.subtitle}>
              {subtitle}
            </Note>
          ) : null}
        </Column>
        {actions}
      </Row>
      {scrolls ? <PageScroll {...content} /> : <View style={styles.fill}>{content.children}</View>}
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

/** On a tab, the tab bar keeps the page clear of the home bar. */
function usePageInset(): number {
  const inset = useBottomInset();
  return use(BottomTabBarHeightContext) === undefined ? inset : 0;
}

export function PageScroll(props: ScrollProps) {
  const paddingBottom = pageContent.paddingBottom + usePageInset();
  return (
    <ScrollArea
      tabIndex={0}
      style={styles.fill}
      contentContainerStyle={[pageContent, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export function Footer({ children }: { children: ReactNode }) {
  const colors = useColors();
  const paint = { backgroundColor: colors.surface, borderColor: colors.divider };
  const paddingBottom = space.md + usePageInset();
  return (
    <Column gap="sm" style={[styles.footer, paint, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: size.row, paddingHorizontal: space.xs, paddingTop: space.sm },
  headerWithoutLeading: { paddingLeft: space.lg, paddingTop: space.lg },
  subtitle: { paddingBottom: space.xs },
  titleWithoutActions: { paddingRight: space.md },
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.huge,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

export const pageContent = styles.content;
