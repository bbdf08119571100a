import type { Day } from '@pfs/core/values/schemas';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { Column, Row } from './layout';
import { RowGroup } from './list-row';
import { pageContent } from './page';
import { Heading, Note } from './text';
import { space } from './theme';

interface DayListProps<Group> extends Pick<
  FlatListProps<Group>,
  'onEndReached' | 'refreshControl'
> {
  days: Group[];
  renderDay: (group: Group) => ReactElement;
  header: ReactNode;
  empty: ReactElement;
  footnote?: string;
}

export function DayList<Group extends { day: Day }>({
  days,
  renderDay,
  header,
  empty,
  footnote,
  ...paging
}: DayListProps<Group>) {
  return (
    <FlatList
      tabIndex={0}
      data={days}
      keyExtractor={({ day }) => day}
      renderItem={({ item }) => renderDay(item)}
      initialNumToRender={4}
      windowSize={7}
      {...paging}
      ListHeaderComponent={<Column>{header}</Column>}
      ListEmptyComponent={empty}
      ListFooterComponent={
        footnote ? (
          <Note centered style={styles.day}>
            {footnote}
          </Note>
        ) : null
      }
      contentContainerStyle={[pageContent, styles.content]}
    />
  );
}

export function DayGroup({
  title,
  total,
  children,
}: {
  title: string;
  total?: string;
  children: ReactNode;
}) {
  return (
    <Column gap="sm" style={styles.day}>
      <Row spread wrap gap="xs">
        <Heading>{title}</Heading>
        {total ? <Note>{total}</Note> : null}
      </Row>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The list can't measure a gap, and would jump as it swaps days for blank space.
  content: { gap: 0 },
  day: { paddingTop: space.lg, paddingBottom: space.xs },
});
